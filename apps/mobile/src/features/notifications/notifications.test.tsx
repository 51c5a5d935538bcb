import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../../server/test/factories';
import { createNotification, fetchReadFlags } from '../../../test/notification-actions';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

test('an unread title is bold', async () => {
  const phone = await app.createPhone();
  await createNotification(app.server, phone);

  await phone.launchApp('/notifications');

  expect(await screen.findByText('Courts closed')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

test.each([
  ['2027-01-12T09:00:00Z', 'Mia Torres at 9:00 AM'],
  ['2027-01-13T15:00:00Z', 'Mia Torres in 1 hour'],
])('a reminder from 08:00 whose session now starts at %s is titled "%s"', async (startsAt, expectedTitle) => {
  const phone = await app.createPhone();
  const target = { targetType: 'session', targetId: (await createSession(phone.client, { startsAt })).id };
  await createNotification(app.server, phone, { kind: 'reminder', title: 'Mia Torres in 1 hour', ...target });

  await phone.launchApp('/notifications');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('Mark all read marks every notification', async () => {
  const phone = await app.createPhone();
  await createNotification(app.server, phone);
  await createNotification(app.server, phone);
  await phone.launchApp('/notifications');

  await pressButton('Mark all read');

  await waitFor(async () => expect(await fetchReadFlags(phone)).toEqual([true, true]));
});

test('a notification whose target is missing says so and is marked read', async () => {
  const phone = await app.createPhone();
  await createNotification(app.server, phone, {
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

test('with the permission denied, the list works and links to Settings', async () => {
  const phone = await app.createPhone();
  phone.adapters.pushReceiver.permission = 'blocked';
  await createNotification(app.server, phone);
  await phone.launchApp('/notifications');
  await screen.findByText('Courts closed');

  await pressButton(/Alerts are off/);

  expect(phone.adapters.device.openSettings).toHaveBeenCalledTimes(1);
});

test('a notification without a target opens its full text', async () => {
  const phone = await app.createPhone();
  await createNotification(app.server, phone);
  await phone.launchApp('/notifications');

  await pressButton(/Courts closed/);

  expect(await screen.findByLabelText('Courts closed')).toHaveTextContent(/Until Monday/);
});
