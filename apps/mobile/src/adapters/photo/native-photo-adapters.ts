import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoAdapters } from './photo-adapters';
import { pickPhoto } from './pick-photo';

export function createNativePhotoAdapters(): PhotoAdapters {
  return {
    photoPicker: { pickPhoto, readPhotoBytes: (uri) => new File(uri).bytes() },
    imageCache: {
      async findImageUri(cacheKey) {
        const filePath = await Image.getCachePathAsync(cacheKey);
        return filePath ? `file://${filePath}` : null;
      },
    },
  };
}
