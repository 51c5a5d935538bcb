import type { PushAdapters } from './push-adapters';

export function createNativePushAdapters(): PushAdapters {
  return {};
}
