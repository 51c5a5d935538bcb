import type { PlaybackAdapters } from '../../src/adapters/playback/playback-adapters';

export function createBrowserPlaybackAdapters(): PlaybackAdapters {
  return {};
}
