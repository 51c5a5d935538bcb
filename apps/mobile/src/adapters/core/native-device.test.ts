import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { nativeDevice } from './native-device';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test("reads the phone's regional settings, with Sunday as weekday 0", () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo', uses24hourClock: true, firstWeekday: 1 }]);
  getLocales.mockReturnValue([{ currencyCode: 'JPY' }]);

  const settings = nativeDevice.getRegionalSettings();

  expect(settings).toEqual({ timeZone: 'Asia/Tokyo', uses24HourClock: true, firstWeekday: 0, currency: 'JPY' });
});

test('regional settings that the phone does not report have defaults', () => {
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);
  getLocales.mockReturnValue([{ currencyCode: null }]);

  const settings = nativeDevice.getRegionalSettings();

  expect(settings).toEqual({ timeZone: 'UTC', uses24HourClock: false, firstWeekday: 1, currency: 'USD' });
});

test('rejects a URL that no app opens', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(nativeDevice.openUrl('webcal://example.com/feed.ics')).rejects.toThrow('Unable to open URL');
});

test('a call that did not start counts as cancelled on iOS only', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  const [{ status }] = await Promise.allSettled([nativeDevice.openUrl('tel:+15550100')]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});
