import { findFollowingSessions, inferSeriesPattern, type SeriesPattern, type Session } from '@tutor/domain';
import type { Replica } from '../../sync/replica';

const EXTENDABLE_SESSION_COUNT = 3;

function listSeriesSessions(replica: Replica, seriesId: string | null | undefined): Session[] {
  return seriesId ? replica.listRowsByField('sessions', 'seriesId', seriesId) : [];
}

export function listFollowingSessions(replica: Replica, session: Session): Session[] {
  return findFollowingSessions(session, listSeriesSessions(replica, session.seriesId));
}

export function findSeriesPattern(
  replica: Replica,
  seriesId: string | null | undefined,
  timeZone: string,
): SeriesPattern | null {
  return inferSeriesPattern(listSeriesSessions(replica, seriesId), timeZone);
}

export function isNearSeriesEnd(replica: Replica, session: Session): boolean {
  const laterSessions = listSeriesSessions(replica, session.seriesId).filter(
    ({ status, startsAt }) => status !== 'cancelled' && startsAt > session.startsAt,
  );
  return laterSessions.length < EXTENDABLE_SESSION_COUNT;
}
