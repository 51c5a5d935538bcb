import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PhotoAdapters } from './photo-adapters';
import { pickPhoto } from './pick-photo';

const ANDROID_10_API_LEVEL = 29;

export function createNativePhotoAdapters(): PhotoAdapters {
  // Before Android 10, expo-image-picker's camera also requires WRITE_EXTERNAL_STORAGE, which the app does not declare.
  const canUseCamera = Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL;
  return { photoPicker: { canUseCamera, pickPhoto, readPhotoBytes: (uri) => new File(uri).bytes() } };
}
