import {
  addDays,
  buildScheduleDay,
  DAYS_PER_WEEK,
  getDayInterval,
  listZonedDays,
  type Instant,
  type LocalDate,
  type ScheduleDay,
  type Session,
  type ZonedDay,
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

function buildDay(replica: Replica, day: ZonedDay): ScheduleDay {
  return buildScheduleDay({ ...day, sessions: listSessionsAroundInterval(replica, day.interval) });
}

export function getScheduleDay(replica: Replica, date: LocalDate, timeZone: string): ScheduleDay {
  return buildDay(replica, { date, timeZone, interval: getDayInterval(date, timeZone) });
}

export function getScheduleWeek(replica: Replica, weekStartDate: LocalDate, timeZone: string): ScheduleDay[] {
  const weekEndDate = addDays(weekStartDate, DAYS_PER_WEEK - 1);
  return listZonedDays(weekStartDate, weekEndDate, timeZone).map((day) => buildDay(replica, day));
}
