import {
  buildScheduleDay,
  getDayInterval,
  listWeekDates,
  type Instant,
  type LocalDate,
  type ScheduleDay,
  type Session,
} from '@tutor/domain';
import type { Replica, RowIndex } from '../../sync/replica';
import { listSessionsAroundInterval } from '../sessions/selectors';

// Only scheduled sessions are indexed, so a lookup does not grow with the history.
const SCHEDULED_SESSIONS: RowIndex<'sessions'> = {
  table: 'sessions',
  name: 'isScheduled',
  getKey: (session) => (session.status === 'scheduled' ? true : null),
};

export function listScheduledSessions(replica: Replica): Session[] {
  return replica.listRowsByIndex(SCHEDULED_SESSIONS, true);
}

/** Returns the earliest scheduled session that starts at or after `instant`. */
export function findNextScheduledSession(replica: Replica, instant: Instant): Session | undefined {
  let nextSession: Session | undefined;
  for (const session of listScheduledSessions(replica)) {
    if (session.startsAt >= instant && (!nextSession || session.startsAt < nextSession.startsAt)) nextSession = session;
  }
  return nextSession;
}

export function getScheduleDay(replica: Replica, date: LocalDate, timeZone: string): ScheduleDay {
  const interval = getDayInterval(date, timeZone);
  return buildScheduleDay({ date, interval, timeZone, sessions: listSessionsAroundInterval(replica, interval) });
}

export function getScheduleWeek(replica: Replica, weekStartDate: LocalDate, timeZone: string): ScheduleDay[] {
  return listWeekDates(weekStartDate).map((date) => getScheduleDay(replica, date, timeZone));
}
