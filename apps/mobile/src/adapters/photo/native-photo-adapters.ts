import type { PhotoAdapters } from './photo-adapters';

export function createNativePhotoAdapters(): PhotoAdapters {
  return {};
}
