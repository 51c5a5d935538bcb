import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';
import type { Device } from './core-adapters';

export const nativeDevice: Device = {
  generateId: randomUUID,
  getRegionalSettings() {
    const [calendar] = getCalendars();
    const [locale] = getLocales();
    return {
      timeZone: calendar.timeZone ?? 'UTC',
      uses24HourClock: calendar.uses24hourClock ?? false,
      // expo-localization numbers Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? 2) - 1,
      currency: locale.currencyCode ?? 'USD',
    };
  },
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS asks before it dials, and reports Cancel as a failure to open the URL.
      const isCancelledCall = Platform.OS === 'ios' && url.startsWith('tel:');
      if (!isCancelledCall) throw error;
    }
  },
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};
