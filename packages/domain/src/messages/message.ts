import type { Instant } from '../time';

export const MESSAGE_KINDS = ['note', 'question', 'plan', 'update'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export type Message = {
  id: string;
  studentId: string;
  kind: MessageKind;
  body: string;
  sessionId: string | null;
  videoId: string | null;
  createdAt: Instant;
};
