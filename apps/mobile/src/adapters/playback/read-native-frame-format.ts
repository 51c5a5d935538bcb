import type { VideoPlayer } from 'expo-video';
import type { FrameFormat } from './playback-adapters';

const THUMBNAIL_OPTIONS = { maxWidth: 1280, maxHeight: 1280 };

/**
 * A phone stores a portrait video as landscape frames with a rotation. A track's `size` ignores that rotation on
 * both platforms and a thumbnail applies it, so the aspect ratio comes from a thumbnail.
 */
export async function readNativeFrameFormat(player: VideoPlayer): Promise<FrameFormat> {
  const [thumbnail] = await player.generateThumbnailsAsync([0], THUMBNAIL_OPTIONS);
  if (!thumbnail) throw new Error('generateThumbnailsAsync returned no thumbnail for time 0');
  const aspectRatio = thumbnail.width / thumbnail.height;
  thumbnail.release();
  // iOS reports an unknown frame rate as 0.
  return { aspectRatio, frameRate: player.availableVideoTracks[0]?.frameRate || null };
}
