import * as domain from '@tutor/domain';
import type { Replica } from '../../../sync/replica';
import { listSessionsStartingInInterval, sortSessions } from '../selectors';

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_TYPE = 'Session';
const RECENT_RANGE_MIN = 21 * domain.MINUTES_PER_DAY;
const RECENT_LOCATION_COUNT = 5;

export type StudentDefaults = { durationMin: number; type: string; location: string };

/** Latest first. */
function listStudentSessions(replica: Replica, studentId: string): domain.Session[] {
  const sessions = replica.listRowsByField('sessions', 'studentId', studentId);
  return sortSessions(sessions.filter(({ status }) => status !== 'cancelled')).reverse();
}

/** Returns the details of the student's latest session. */
export function getStudentDefaults(
  replica: Replica,
  studentId: string,
  sessionTypes: readonly string[],
): StudentDefaults {
  const [latestSession] = listStudentSessions(replica, studentId);
  return {
    durationMin: latestSession?.durationMin ?? DEFAULT_DURATION_MIN,
    type: latestSession?.type ?? sessionTypes[0] ?? DEFAULT_TYPE,
    location: latestSession?.location ?? '',
  };
}

/** Returns the student's own locations first, then those of other sessions around `now`. */
export function listRecentLocations(replica: Replica, studentId: string, now: domain.Instant): string[] {
  const range = { start: domain.addMinutes(now, -RECENT_RANGE_MIN), end: domain.addMinutes(now, RECENT_RANGE_MIN) };
  const sessions = [
    ...listStudentSessions(replica, studentId),
    ...listSessionsStartingInInterval(replica, range).reverse(),
  ];
  return Array.from(new Set(sessions.flatMap(({ location }) => location || []))).slice(0, RECENT_LOCATION_COUNT);
}
