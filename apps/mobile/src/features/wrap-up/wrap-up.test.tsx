import { screen, waitFor } from '@testing-library/react-native';
import { createCompletedSession, createPackage, createSession, fetchRow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

async function openWrapUp(packageFields) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, packageFields);
  const session = await createSession(phone.client, { sessionPackage, startsAt: '2027-01-11T10:00:00.000Z' });
  await phone.launchApp();
  await pressButton('1 session to wrap up');
  return { phone, session };
}

test('the banner counts only scheduled sessions that have ended', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2025-03-01T10:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-12T06:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-12T07:30:00.000Z' });
  await createCompletedSession(phone.client, { startsAt: '2027-01-11T10:00:00.000Z' });

  await phone.launchApp();

  expect(await screen.findByRole('button', { name: '2 sessions to wrap up' })).toBeOnTheScreen();
});

test('the week view shows the banner', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-11T10:00:00.000Z' });
  await phone.launchApp();

  await pressControl('tab', 'Week');

  expect(await screen.findByRole('button', { name: '1 session to wrap up' })).toBeOnTheScreen();
});

test.each([
  ['Completed', 'completed'],
  ['No-show', 'no_show'],
])('one tap on %s stores the status %s and uses a credit', async (label, status) => {
  const { phone, session } = await openWrapUp();

  await pressButton(`${label}: Mia Torres`);

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'sessions', session.id)).toMatchObject({ status, creditUsed: true }),
  );
});

test('Undo returns the session to the list', async () => {
  await openWrapUp();
  await pressButton('Completed: Mia Torres');
  await screen.findByText('All wrapped up');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Completed: Mia Torres' })).toBeOnTheScreen();
});

test('completing a session whose package has expired opens the completion sheet', async () => {
  await openWrapUp({ validityDays: 5 });

  await pressButton('Completed: Mia Torres');

  expect(await screen.findByText(/No credit used/i)).toBeOnTheScreen();
});

test("completing a session without a package offers the student's package", async () => {
  const phone = await app.createPhone();
  const { studentId } = await createPackage(phone.client);
  await createSession(phone.client, { studentId, startsAt: '2027-01-11T10:00:00.000Z' });
  await phone.launchApp('/wrap-up');

  await pressButton('Completed: Mia Torres');

  expect(await screen.findByRole('button', { name: /Use Winter 10-pack/ })).toBeOnTheScreen();
});
