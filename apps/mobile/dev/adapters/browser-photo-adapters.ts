import type { PhotoAdapters, PhotoPicker } from '../../src/adapters/photo/photo-adapters';
import { pickPhoto } from '../../src/adapters/photo/pick-photo';

const photoPicker: PhotoPicker = {
  canUseCamera: true,
  // expo-image-picker always reports the camera as granted in a browser.
  async pickPhoto(source) {
    const isDenied = source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
    return isDenied ? { type: 'denied' } : pickPhoto(source);
  },
  readPhotoBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

export function createBrowserPhotoAdapters(): PhotoAdapters {
  return { photoPicker };
}
