import type { ImageCache, VideoAdapters, VideoFiles, VideoPicker } from '../../src/adapters/video/video-adapters';
import { createBrowserCameraView } from './browser-camera-view';
import { browserVideoDecoder } from './browser-video-decoder';
import { createBrowserVideoFiles } from './browser-video-files';

/** Screenshots list the refused permissions in `preview-denied-permissions`. */
function hasPermission(name: 'camera' | 'microphone' | 'photos'): boolean {
  return !localStorage.getItem('preview-denied-permissions')?.includes(name);
}

function chooseVideoFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'video/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

const videoPicker: VideoPicker = {
  async pickVideo() {
    if (!hasPermission('photos')) return 'denied';
    const file = await chooseVideoFile();
    if (!file) return 'cancelled';
    const uri = URL.createObjectURL(file);
    return { uri, sizeBytes: file.size, durationS: await browserVideoDecoder.readDurationS(uri).catch(() => 0) };
  },
  discardClip: ({ uri }) => URL.revokeObjectURL(uri),
};

function createImageCache(files: VideoFiles): ImageCache {
  return {
    findImageUri: async (cacheKey) =>
      (await files.getFileSizeBytes(cacheKey)) > 0 ? files.getFileUri(cacheKey) : null,
    saveImage: files.importFile,
    // The preview's images share a store with its unsent videos, which must stay.
    clearImages: () => Promise.resolve(),
  };
}

export function createBrowserVideoAdapters(): VideoAdapters {
  const videoFiles = createBrowserVideoFiles();
  const access = { hasCamera: hasPermission('camera'), hasMicrophone: hasPermission('microphone') };
  return {
    cameraPermissions: { getAccess: () => access, requestAccess: () => Promise.resolve(access) },
    imageCache: createImageCache(videoFiles),
    videoDecoder: browserVideoDecoder,
    videoFiles,
    videoPicker,
    CameraView: createBrowserCameraView(videoFiles),
  };
}
