import type { PhotoAdapters } from '../../src/adapters/photo/photo-adapters';

export function createBrowserPhotoAdapters(): PhotoAdapters {
  return {};
}
