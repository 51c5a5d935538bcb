import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { PhotoPickResult, PhotoSource } from './photo-adapters';

const MAX_SIDE_PX = 640;
const JPEG_QUALITY = 0.8;

// `aspect` applies to Android. The iOS editor always crops to a square.
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: CameraType.front,
};

export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { type: 'denied' };
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  return asset ? { type: 'picked', uri: await resizePhoto(asset) } : { type: 'cancelled' };
}

/** Encoding the image again also converts HEIC and drops its location metadata. */
async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const size = width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
