import type { VideoAdapters } from '../../src/adapters/video/video-adapters';

export function createBrowserVideoAdapters(): VideoAdapters {
  return {};
}
