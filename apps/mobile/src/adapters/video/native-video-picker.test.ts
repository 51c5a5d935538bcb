import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { nativeVideoPicker } from './native-video-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 4_000 })) }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
  requestMediaLibraryPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
}));

test("returns the picked video with its duration in seconds and its file's size", async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/clip.mov', duration: 30_500 }] });

  const result = await nativeVideoPicker.pickVideo();

  expect(result).toEqual({ uri: 'file:///cache/clip.mov', durationS: 30.5, sizeBytes: 4_000 });
});

test('reports a closed picker as cancelled', async () => {
  expect(await nativeVideoPicker.pickVideo()).toBe('cancelled');
});

test('a denied library permission keeps the picker closed on iOS only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });

  const result = await nativeVideoPicker.pickVideo();

  expect(result).toBe(Platform.select({ ios: 'denied', android: 'cancelled' }));
});
