import { countMinutesBetween, type Instant, type Session } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { listScheduledSessions } from '../schedule/selectors';

/** Returns the sessions that have ended and are still marked scheduled, unordered. */
export function listPastScheduledSessions(replica: Replica, now: Instant): Session[] {
  return listScheduledSessions(replica).filter(
    ({ startsAt, durationMin }) => startsAt < now && countMinutesBetween(startsAt, now) >= durationMin,
  );
}
