import {
  addMinutes,
  buildAssistantContext,
  findFreeStarts,
  listSearchRanges,
  type AssistantContext,
  type AssistantContextIds,
  type Instant,
  type LocalDate,
  type Session,
  type SessionProposal,
  type Student,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { getFreeIntervalQuery } from '../availability/selectors';
import { listSessionsStartingInInterval } from '../sessions/selectors';

/** The rows that a request is about. */
export type ContextRows = { student: Student; session: Session | null };

/** A session that has since moved to another student is left out. */
export function findContextRows(replica: Replica, ids: AssistantContextIds): ContextRows | null {
  const session = replica.findRow('sessions', ids.contextSessionId);
  const student = replica.findRow('students', ids.contextStudentId ?? session?.studentId);
  return student && { student, session: session?.studentId === student.id ? session : null };
}

export function getAssistantContext(
  replica: Replica,
  { student, session }: ContextRows,
  timeZone: string,
): AssistantContext {
  const sessions = replica.listRowsByField('sessions', 'studentId', student.id);
  const records = sessions.flatMap(({ id }) => replica.listRowsByField('sessionRecords', 'sessionId', id));
  return buildAssistantContext({ student, contextSession: session, sessions, records, timeZone });
}

export type FreeDay = { date: LocalDate; starts: Instant[] };

/** Repeats the proposal's search on the replica, so a time that was booked or has passed since is not offered. */
export function listFreeDays(replica: Replica, proposal: SessionProposal, now: Instant, timeZone: string): FreeDay[] {
  return listSearchRanges(proposal, now, timeZone)
    .map(({ date, range }) => ({
      date,
      starts: findFreeStarts(getFreeIntervalQuery(replica, timeZone, range), proposal.durationMin),
    }))
    .filter(({ starts }) => starts.length > 0);
}

/** Returns the sessions that have been booked at one of the times that the server proposed. */
export function listSessionsAtProposedStarts(replica: Replica, { freeStarts }: SessionProposal): Session[] {
  const [firstStart] = freeStarts;
  const lastStart = freeStarts.at(-1);
  if (!firstStart || !lastStart) return [];
  return listSessionsStartingInInterval(replica, { start: firstStart, end: addMinutes(lastStart, 1) }).filter(
    ({ startsAt, status }) => status !== 'cancelled' && freeStarts.includes(startsAt),
  );
}
