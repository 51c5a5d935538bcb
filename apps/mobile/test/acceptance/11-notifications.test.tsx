import { screen, waitFor } from '@testing-library/react-native';
import { createSession, fetchRows } from '../../../server/test/factories';
import { setUpApp } from '../set-up-app';
import { pressButton } from '../user-actions';

const app = setUpApp();

test('acceptance 11: tapping an unread notification opens its target and marks it read', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T09:00:00Z' });
  await phone.launchApp();
  await app.server.call('runJob', 'create-due-notifications');

  await pressButton('Notifications, 1 unread');
  await pressButton(/^Unread: Mia Torres at 9:00/);

  expect(await screen.findByRole('button', { name: 'Mark completed' })).toBeOnTheScreen();
  await waitFor(async () => expect(await fetchRows(phone.client, 'notifications')).toMatchObject([{ read: true }]));
});
