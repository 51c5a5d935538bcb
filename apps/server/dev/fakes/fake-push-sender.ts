import type { PushMessage, PushSender } from '../../src/adapters/push-sender';

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];

  sendMessages(messages: PushMessage[]): Promise<void> {
    this.sentMessages.push(...messages);
    return Promise.resolve();
  }
}
