import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pickPhoto } from './pick-photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const buildPickerResult = (width, height) => ({ assets: [{ uri: 'file:///cache/original.heic', width, height }] });
const image = { saveAsync: async ({ format }) => ({ uri: `file:///cache/resized.${format}` }) };
const manipulatorContext = { resize: jest.fn(), renderAsync: async () => image };

beforeEach(() => {
  manipulatorContext.resize.mockReset().mockReturnThis();
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  launchCameraAsync.mockResolvedValue(buildPickerResult(3000, 3000));
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(3000, 3000));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each(['camera', 'library'])('returns a JPEG copy of the photo from the %s', async (source) => {
  expect(await pickPhoto(source)).toEqual({ type: 'picked', uri: 'file:///cache/resized.jpeg' });
});

test.each([
  [4000, 3000, { width: 640 }],
  [3000, 4000, { height: 640 }],
])('limits the longer side of a %i by %i photo', async (width, height, expectedSize) => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(width, height));

  await pickPhoto('library');

  expect(manipulatorContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('opens the front camera', async () => {
  await pickPhoto('camera');

  expect(launchCameraAsync).toHaveBeenLastCalledWith(expect.objectContaining({ cameraType: 'front' }));
});

test('reports a closed picker as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ type: 'cancelled' });
});

test.each([
  ['camera', 'denied'],
  ['library', 'picked'],
])('reports the %s as %s without the camera permission', async (source, expectedType) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect((await pickPhoto(source)).type).toBe(expectedType);
});

test('rejects when the camera fails', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  await expect(pickPhoto('camera')).rejects.toThrow('Camera not available');
});
