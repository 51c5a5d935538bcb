import * as Notifications from 'expo-notifications';
import { createNativePushAdapters } from './native-push-adapters';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { pushReceiver } = createNativePushAdapters();
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'blocked'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'askable'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('converts the permission response %j to %s', async (response, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(response);

  expect(await pushReceiver.requestPermission()).toBe(expected);
});

test.each([
  ['the tap that launched the app', buildResponse({ notificationId: 'id' }), [[{ notificationId: 'id' }]]],
  ['nothing after an ordinary launch', null, []],
  ['nothing for a push without a notification id', buildResponse(undefined), []],
])('reports %s', (_description, response, expectedCalls) => {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  pushReceiver.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
