import {
  compareStrings,
  findOverlappedSessions,
  getOverlapSearchRange,
  getSessionInterval,
  listDates,
  type Instant,
  type Interval,
  type Session,
  type SessionTiming,
} from '@tutor/domain';
import type { Replica, RowIndex } from '../../sync/replica';

// The key is the UTC date, so building the index needs no time zone conversion.
const BY_UTC_DATE: RowIndex<'sessions'> = {
  table: 'sessions',
  name: 'utcDate',
  getKey: (session) => session.startsAt.slice(0, 10),
};

const SCHEDULED_BY_STUDENT: RowIndex<'sessions'> = {
  table: 'sessions',
  name: 'scheduledByStudent',
  getKey: (session) => (session.status === 'scheduled' ? session.studentId : null),
};

export function sortSessions(sessions: readonly Session[]): Session[] {
  return [...sessions].sort(
    (left, right) => compareStrings(left.startsAt, right.startsAt) || compareStrings(left.id, right.id),
  );
}

/** In start order. The cost depends on the length of `interval`, not on the size of the history. */
export function listSessionsStartingInInterval(replica: Replica, { start, end }: Interval): Session[] {
  const sessions = listDates(start.slice(0, 10), end.slice(0, 10))
    .flatMap((utcDate) => replica.listRowsByIndex(BY_UTC_DATE, utcDate))
    .filter(({ startsAt }) => startsAt >= start && startsAt < end);
  return sortSessions(sessions);
}

/** Returns every session that can intersect `interval`, and some that do not. */
export function listSessionsAroundInterval(replica: Replica, interval: Interval): Session[] {
  return listSessionsStartingInInterval(replica, getOverlapSearchRange(interval));
}

export function listNearbySessions(replica: Replica, timing: SessionTiming): Session[] {
  return listSessionsAroundInterval(replica, getSessionInterval(timing));
}

/** `listNearbySessions` for several timings. A session can appear more than once. */
export function listSessionsNearTimings(replica: Replica, timings: readonly SessionTiming[]): Session[] {
  return timings.flatMap((timing) => listNearbySessions(replica, timing));
}

/** Returns the ids of the sessions that `sessions` overlap now, so that undoing a cancellation needs no prompt. */
export function listOverlappedIds(replica: Replica, sessions: readonly Session[]): string[] {
  return findOverlappedSessions(sessions, listSessionsNearTimings(replica, sessions)).map(({ id }) => id);
}

/** Returns the student's scheduled sessions that have not ended, in start order. */
export function listUpcomingSessions(replica: Replica, studentId: string, now: Instant): Session[] {
  const scheduledSessions = replica.listRowsByIndex(SCHEDULED_BY_STUDENT, studentId);
  return sortSessions(
    scheduledSessions.filter((session) => session.startsAt > now || getSessionInterval(session).end > now),
  );
}
