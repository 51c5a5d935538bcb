import type { PushAdapters, PushPermission } from '../../src/adapters/push/push-adapters';
import { FakePushReceiver } from './fake-push-receiver';

export function createBrowserPushAdapters(): PushAdapters {
  const pushReceiver = new FakePushReceiver();
  // Screenshots set `preview-push-permission` to show the permission states.
  pushReceiver.permission = (localStorage.getItem('preview-push-permission') as PushPermission | null) ?? 'granted';
  return { pushReceiver };
}
