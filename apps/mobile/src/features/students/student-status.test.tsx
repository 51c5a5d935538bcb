import { screen, waitFor } from '@testing-library/react-native';
import { fetchRow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { chooseStudentAction, openProfile, openProfileWithSession } from '../../../test/student-actions';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

test('marks an invited student active', async () => {
  const { phone, student } = await openProfile(app);

  await chooseStudentAction('Mark active');

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'students', student.id)).toMatchObject({ status: 'active' }),
  );
});

test('archiving first shows the upcoming sessions and unused credits', async () => {
  await openProfileWithSession(app);

  await chooseStudentAction('Archive student');

  expect(await screen.findByText('1 upcoming session')).toBeOnTheScreen();
  expect(screen.getByText('10 unused credits')).toBeOnTheScreen();
});

test.each([
  ['Archive and cancel 1 session', 'Cancelled'],
  ['Archive and keep sessions', 'Scheduled'],
])('"%s" archives the student and leaves the session %s', async (buttonName, expectedStatus) => {
  await openProfileWithSession(app);
  await chooseStudentAction('Archive student');

  await pressButton(buttonName);

  await screen.findByText(/^Student archived/);
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('Undo after archiving restores the status and the cancelled sessions', async () => {
  await openProfileWithSession(app);
  await chooseStudentAction('Archive student');
  await pressButton('Archive and cancel 1 session');

  await pressButton('Undo');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(screen.getByText('Invited')).toBeOnTheScreen();
});

test('restores an archived student as active', async () => {
  await openProfile(app);
  await chooseStudentAction('Archive student');
  await pressButton('Archive');

  await pressButton('Restore');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
