import { createVideoPlayer } from './create-video-player';
import type { PlaybackAdapters } from './playback-adapters';
import { readNativeFrameFormat } from './read-native-frame-format';

export function createNativePlaybackAdapters(): PlaybackAdapters {
  return { VideoPlayer: createVideoPlayer(readNativeFrameFormat) };
}
