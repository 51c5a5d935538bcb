import type { PushData } from '@tutor/domain';

export type PushMessage = { to: string; title: string; body: string; data: PushData; ttlS?: number };

/** The push service accepted a message for `token`. Its receipt tells later whether it was delivered. */
export type PushTicket = { id: string; token: string };

export type PushSender = {
  /** `unregisteredTokens` belong to devices that no longer have the app. */
  sendMessages(messages: readonly PushMessage[]): Promise<{ tickets: PushTicket[]; unregisteredTokens: string[] }>;
  fetchUnregisteredTokens(tickets: readonly PushTicket[]): Promise<string[]>;
};
