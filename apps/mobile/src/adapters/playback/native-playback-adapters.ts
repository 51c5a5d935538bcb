import type { PlaybackAdapters } from './playback-adapters';

export function createNativePlaybackAdapters(): PlaybackAdapters {
  return {};
}
