import { FakePushReceiver } from '../../dev/adapters/fake-push-receiver';

export function createFakePushAdapters() {
  return { pushReceiver: new FakePushReceiver() };
}
