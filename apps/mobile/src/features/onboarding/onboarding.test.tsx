import { screen } from '@testing-library/react-native';
import { createSession, createStudent } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

test('a new account sees the checklist beside the empty state', async () => {
  const phone = await app.createPhone();

  await phone.launchApp();

  await screen.findByText('No sessions scheduled');
  expect(screen.getByText('Get started · 0 of 3 done')).toBeOnTheScreen();
});

test('an existing student counts as a finished step', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client);

  await phone.launchApp();

  expect(await screen.findByText('Get started · 1 of 3 done')).toBeOnTheScreen();
});

test('the checklist disappears after its three steps', async () => {
  const phone = await app.createPhone();
  await phone.launchApp();

  await pressButton(/Set your hours/);
  await pressButton('Save hours');
  await pressButton(/Add your first student/);
  await fillField('Name', 'Mia Torres');
  await pressButton('Save student');
  await pressButton(/Book your first session/);
  await pressButton(/Mia Torres/);
  await pressButton('Save session');

  await screen.findByRole('button', { name: /^Mia Torres, 9:00 AM/ });
  expect(screen.queryByText(/^Get started/)).toBeNull();
});

test('an account with three sessions and no weekly hours sees no checklist', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-13T10:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-14T10:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-15T10:00:00.000Z' });

  await phone.launchApp();

  await screen.findByText('No sessions scheduled');
  expect(screen.queryByText(/^Get started/)).toBeNull();
});
