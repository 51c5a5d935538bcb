import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { nativeVideoPicker } from './native-video-picker';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: true, size: 4_000, delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test("returns the picked video with its duration in seconds and its file's size", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: 'file:///cache/clip.mov', duration: 30_500 }],
  });

  const result = await nativeVideoPicker.pickVideo();

  expect(result).toEqual({ uri: 'file:///cache/clip.mov', durationS: 30.5, sizeBytes: 4_000 });
});

test('rejects an asset of unknown type, which is not a copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: null, uri: 'content://documents/7' }] });

  await expect(nativeVideoPicker.pickVideo()).rejects.toThrow('asset.type must be video, received null');
});

test('reports a closed picker as cancelled', async () => {
  expect(await nativeVideoPicker.pickVideo()).toBe('cancelled');
});

test('a denied library permission keeps the picker closed on iOS only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await nativeVideoPicker.pickVideo();

  expect(result).toBe(Platform.select({ ios: 'denied', android: 'cancelled' }));
});

test('discarding a clip deletes its file', () => {
  nativeVideoPicker.discardClip({ uri: 'file:///cache/clip.mov' });

  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/clip.mov');
});
