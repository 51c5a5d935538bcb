import type { PushAdapters } from '../../src/adapters/push/push-adapters';

export function createBrowserPushAdapters(): PushAdapters {
  return {};
}
