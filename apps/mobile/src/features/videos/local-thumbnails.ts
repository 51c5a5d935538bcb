import type { Adapters } from '../../adapters/adapters';
import type { VideoClip } from '../../adapters/video/video-adapters';
import { getThumbnailFileName } from './local-videos';

const MAX_THUMBNAIL_SIZE = 480;

type ThumbnailAdapters = Pick<Adapters, 'imageCache' | 'videoDecoder' | 'videoFiles'>;

/** Signed URLs change, so the image cache knows a thumbnail by this key. */
export function getThumbnailCacheKey(videoId: string): string {
  return `video-thumbnail-${videoId}`;
}

/**
 * Returns the URI of a temporary JPEG of the middle frame, since a clip rarely starts with the action. Returns null
 * when the frame cannot be decoded, which must not keep the video from being saved.
 */
export function extractThumbnail({ videoDecoder }: ThumbnailAdapters, clip: VideoClip): Promise<string | null> {
  return videoDecoder.extractFrame(clip.uri, clip.durationS / 2, MAX_THUMBNAIL_SIZE).catch(() => null);
}

async function findThumbnailFileUri({ videoFiles }: ThumbnailAdapters, videoId: string): Promise<string | null> {
  const fileName = getThumbnailFileName(videoId);
  return (await videoFiles.getFileSizeBytes(fileName)) > 0 ? videoFiles.getFileUri(fileName) : null;
}

/** Finds a thumbnail that needs no connection: one that was shown before, or one that is still to be uploaded. */
export async function findLocalThumbnailUri(adapters: ThumbnailAdapters, videoId: string): Promise<string | null> {
  const cachedUri = await adapters.imageCache.findImageUri(getThumbnailCacheKey(videoId));
  return cachedUri ?? findThumbnailFileUri(adapters, videoId);
}

/** Keeps the thumbnail available offline after the video's files are deleted from the phone. */
export async function cacheLocalThumbnail(adapters: ThumbnailAdapters, videoId: string): Promise<void> {
  const uri = await findThumbnailFileUri(adapters, videoId);
  if (uri) await adapters.imageCache.saveImage(uri, getThumbnailCacheKey(videoId));
}
