import type { Adapters } from '../adapters/adapters';

/** Thumbnails show students, and the last shared file can be a full export. */
export async function eraseCachedFiles({ fileSharer, imageCache }: Adapters): Promise<void> {
  fileSharer.deleteSharedCopy();
  await imageCache.clearImages();
}
