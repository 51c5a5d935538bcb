import type { VideoAdapters } from './video-adapters';

export function createNativeVideoAdapters(): VideoAdapters {
  return {};
}
