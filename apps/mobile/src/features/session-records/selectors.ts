import { compareSessionRecords, type Session, type SessionRecord } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { sortSessions } from '../sessions/selectors';

/** Oldest first. */
export function listSessionRecords(replica: Replica, sessionId: string): SessionRecord[] {
  return replica.listRowsByField('sessionRecords', 'sessionId', sessionId).sort(compareSessionRecords);
}

export type PreviousRecord = { record: SessionRecord; session: Session };

/** Returns the student's latest record from a session that starts before `session`. */
export function findPreviousRecord(replica: Replica, session: Session): PreviousRecord | null {
  const earlierSessions = replica
    .listRowsByField('sessions', 'studentId', session.studentId)
    .filter(({ startsAt }) => startsAt < session.startsAt);
  for (const earlierSession of sortSessions(earlierSessions).reverse()) {
    const record = listSessionRecords(replica, earlierSession.id).at(-1);
    if (record) return { record, session: earlierSession };
  }
  return null;
}
