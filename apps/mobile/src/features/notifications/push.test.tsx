import { screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../../server/test/factories';
import { createNotification, fetchReadFlags } from '../../../test/notification-actions';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function launchFromReminderPush(phone) {
  const target = { targetType: 'session', targetId: (await createSession(phone.client)).id };
  const notification = await createNotification(app.server, phone, { kind: 'reminder', ...target });
  phone.adapters.pushReceiver.tapPush({ notificationId: notification.id, ...target });
  await phone.launchApp();
}

test('a push that launches the app opens its target', async () => {
  await launchFromReminderPush(await app.createPhone());

  expect(await screen.findByRole('button', { name: 'Mark completed' })).toBeOnTheScreen();
});

test('a push that launches the app is marked read', async () => {
  const phone = await app.createPhone();

  await launchFromReminderPush(phone);

  await waitFor(async () => expect(await fetchReadFlags(phone)).toEqual([true]));
});

test('granting the permission registers the device', async () => {
  const phone = await app.createPhone();
  phone.adapters.pushReceiver.permission = 'askable';
  await phone.launchApp('/notifications');
  const tokenQuery = `select token from push_tokens where professional_id = '${phone.account.professionalId}'`;

  await pressButton(/Turn on notifications/);

  await waitFor(async () =>
    expect(await app.server.call('runSql', tokenQuery)).toEqual([{ token: 'ExponentPushToken[fake]' }]),
  );
});
