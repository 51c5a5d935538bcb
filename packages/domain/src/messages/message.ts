import type { Instant } from '../time';

export const MESSAGE_KINDS = ['note', 'question', 'plan', 'update'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MESSAGE_KIND_LABELS: Readonly<Record<MessageKind, string>> = {
  note: 'Note',
  question: 'Question',
  plan: 'Plan',
  update: 'Update',
};

export type MessageContent = { kind: MessageKind; body: string; sessionId: string | null; videoId: string | null };

export type Message = MessageContent & { id: string; studentId: string; createdAt: Instant };

export type CreateMessageInput = Partial<MessageContent> & Pick<Message, 'id' | 'studentId' | 'kind' | 'body'>;
export type UpdateMessageInput = Partial<MessageContent>;
