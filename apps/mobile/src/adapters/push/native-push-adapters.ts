import { PUSH_CHANNEL_ID, type PushData } from '@tutor/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAdapters, PushPermission, PushReceiver } from './push-adapters';

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // On Android 13 and later, only `status` reports that the app's notifications are disabled despite the permission.
  if (granted) return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'blocked';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Android shows neither the permission prompt nor a push until the channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Reminders and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const pushReceiver: PushReceiver = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  async fetchToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscription, after another sign-in, would report the same tap.
      Notifications.clearLastNotificationResponse();
      const { data } = response.notification.request.content;
      if (typeof data?.notificationId === 'string') listener(data as PushData);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export function createNativePushAdapters(): PushAdapters {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  return { pushReceiver };
}
