import type { Instant } from '../time';

export type SessionRecord = {
  id: string;
  sessionId: string;
  summary: string;
  goals: string | null;
  nextSteps: string | null;
  /** A private record is never shared and never sent to the assistant. */
  private: boolean;
  createdAt: Instant;
};
