import { findFollowingSessions, inferSeriesPattern, type SeriesPattern, type Session } from '@tutor/domain';
import type { Replica } from '../../sync/replica';

const EXTENDABLE_SESSION_COUNT = 3;

type SeriesKey = Partial<Pick<Session, 'seriesId' | 'studentId'>>;

/** A session that is reassigned to another student keeps its `seriesId`, but no longer belongs with the others. */
function listSeriesSessions(replica: Replica, { seriesId, studentId }: SeriesKey): Session[] {
  if (!seriesId) return [];
  return replica.listRowsByField('sessions', 'seriesId', seriesId).filter((session) => session.studentId === studentId);
}

export function listFollowingSessions(replica: Replica, session: Session): Session[] {
  return findFollowingSessions(session, listSeriesSessions(replica, session));
}

export function findSeriesPattern(replica: Replica, seriesKey: SeriesKey, timeZone: string): SeriesPattern | null {
  return inferSeriesPattern(listSeriesSessions(replica, seriesKey), timeZone);
}

export function isNearSeriesEnd(replica: Replica, session: Session): boolean {
  const laterSessions = listSeriesSessions(replica, session).filter(
    ({ status, startsAt }) => status !== 'cancelled' && startsAt > session.startsAt,
  );
  return laterSessions.length < EXTENDABLE_SESSION_COUNT;
}
