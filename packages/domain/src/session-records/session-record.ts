import { compareStrings } from '../text';
import type { Instant } from '../time';

export type SessionRecordContent = {
  summary: string;
  goals: string | null;
  nextSteps: string | null;
  /** A private record is never shared and never sent to the assistant. */
  private: boolean;
};

export type SessionRecord = SessionRecordContent & { id: string; sessionId: string; createdAt: Instant };

export type CreateSessionRecordInput = Partial<SessionRecordContent> &
  Pick<SessionRecord, 'id' | 'sessionId' | 'summary' | 'private'>;
export type UpdateSessionRecordInput = Partial<SessionRecordContent>;

/** Orders the records of one session, oldest first. */
export function compareSessionRecords(left: SessionRecord, right: SessionRecord): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}
