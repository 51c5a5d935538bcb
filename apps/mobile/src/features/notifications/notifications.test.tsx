import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createSession, fetchRows } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function createNotification(phone, fields = {}) {
  const content = {
    kind: 'operational',
    title: 'Courts closed',
    body: 'Until Monday',
    targetType: null,
    targetId: null,
  };
  await app.server.call('createNotification', phone.account.professionalId, { ...content, ...fields });
  return (await fetchRows(phone.client, 'notifications')).at(-1);
}

async function fetchReadFlags(phone) {
  return (await fetchRows(phone.client, 'notifications')).map(({ read }) => read);
}

async function launchFromReminderPush(phone) {
  const target = { targetType: 'session', targetId: (await createSession(phone.client)).id };
  const notification = await createNotification(phone, { kind: 'reminder', ...target });
  phone.adapters.pushReceiver.tapPush({ notificationId: notification.id, ...target });
  await phone.launchApp();
}

test('an unread title is bold', async () => {
  const phone = await app.createPhone();
  await createNotification(phone);

  await phone.launchApp('/notifications');

  expect(await screen.findByText('Courts closed')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

test('Mark all read marks every notification', async () => {
  const phone = await app.createPhone();
  await createNotification(phone);
  await createNotification(phone);
  await phone.launchApp('/notifications');

  await pressButton('Mark all read');

  await waitFor(async () => expect(await fetchReadFlags(phone)).toEqual([true, true]));
});

test('a notification whose target is missing says so and is marked read', async () => {
  const phone = await app.createPhone();
  await createNotification(phone, {
    kind: 'upload',
    title: 'Video ready',
    targetType: 'video',
    targetId: randomUUID(),
  });
  await phone.launchApp('/notifications');

  await pressButton(/Video ready/);

  await screen.findByText("This video isn't available.");
  await waitFor(async () => expect(await fetchReadFlags(phone)).toEqual([true]));
});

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

test('with the permission denied, the list works and links to Settings', async () => {
  const phone = await app.createPhone();
  phone.adapters.pushReceiver.permission = 'blocked';
  await createNotification(phone);
  await phone.launchApp('/notifications');
  await screen.findByText('Courts closed');

  await pressButton(/Alerts are off/);

  expect(phone.adapters.device.openSettings).toHaveBeenCalledTimes(1);
});
