import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender, PushTicket } from '../../src/adapters/push-sender';

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];

  sendMessages(messages: readonly PushMessage[]): Promise<{ tickets: PushTicket[]; unregisteredTokens: string[] }> {
    this.sentMessages.push(...messages);
    const tickets = messages.map(({ to }) => ({ id: randomUUID(), token: to }));
    return Promise.resolve({ tickets, unregisteredTokens: [] });
  }

  fetchUnregisteredTokens(): Promise<string[]> {
    return Promise.resolve([]);
  }
}
