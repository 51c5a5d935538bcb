import { Image } from 'expo-image';
import { nativeCameraPermissions } from './native-camera-permissions';
import { NativeCameraView } from './native-camera-view';
import { nativeVideoDecoder } from './native-video-decoder';
import { nativeVideoFiles } from './native-video-files';
import { nativeVideoPicker } from './native-video-picker';
import type { ImageCache, VideoAdapters } from './video-adapters';

const imageCache: ImageCache = {
  async findImageUri(cacheKey) {
    const filePath = await Image.getCachePathAsync(cacheKey);
    return filePath ? `file://${filePath}` : null;
  },
  saveImage: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),
  clearImages: () => Image.clearDiskCache(),
};

export function createNativeVideoAdapters(): VideoAdapters {
  return {
    cameraPermissions: nativeCameraPermissions,
    imageCache,
    videoDecoder: nativeVideoDecoder,
    videoFiles: nativeVideoFiles,
    videoPicker: nativeVideoPicker,
    CameraView: NativeCameraView,
  };
}
