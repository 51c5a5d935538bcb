import { screen, waitFor } from '@testing-library/react-native';
import { createSession, fetchRow } from '../../../server/test/factories';
import { setUpApp } from '../set-up-app';
import { pickDateOrTime, pressButton } from '../user-actions';

const app = setUpApp();

/** Launches the app online with one session today, then turns on airplane mode. */
async function launchAndDisconnect() {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await phone.launchApp();
  await screen.findByRole('button', { name: /^Mia Torres, 10:00 AM/ });
  await phone.setConnected(false);
  return { phone, session };
}

test('acceptance 10: the schedule loads from the cache after a restart in airplane mode', async () => {
  const { phone } = await launchAndDisconnect();

  await phone.restartApp();

  expect(await screen.findByRole('button', { name: /^Mia Torres, 10:00 AM/ })).toBeOnTheScreen();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

test('acceptance 10: a session edited offline survives a restart and syncs after reconnecting', async () => {
  const { phone, session } = await launchAndDisconnect();
  const fetchSession = () => fetchRow(phone.client, 'sessions', session.id);

  await pressButton(/^Mia Torres, 10:00 AM/);
  await pressButton('Edit session');
  await pickDateOrTime('Start', '15:00');
  await pressButton('Save session');
  await screen.findByRole('button', { name: /^Mia Torres, 3:00 PM/ });
  await phone.restartApp();

  expect(await screen.findByRole('button', { name: /^Mia Torres, 3:00 PM/ })).toBeOnTheScreen();
  expect(await fetchSession()).toMatchObject({ startsAt: '2027-01-12T10:00:00.000Z' });

  await phone.setConnected(true);

  await waitFor(async () => expect(await fetchSession()).toMatchObject({ startsAt: '2027-01-12T15:00:00.000Z' }));
});
