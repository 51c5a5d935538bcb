import * as domain from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { getFreeIntervalQuery } from '../availability/selectors';

export type SeriesRequest = { schedule: domain.SeriesSchedule; durationMin: number };

/** Checks each date of the series against the replica's sessions and time off. */
export function planOccurrences(
  replica: Replica,
  { schedule, durationMin }: SeriesRequest,
  keptStarts: readonly domain.Instant[],
): domain.PlannedOccurrence[] {
  function findConflict(startsAt: domain.Instant): domain.SeriesConflict | null {
    const interval = domain.getSessionInterval({ startsAt, durationMin });
    const query = getFreeIntervalQuery(replica, schedule.timeZone, interval);
    const overlappingSessions = domain.findOverlappingSessions(query.sessions, interval);
    const isTimeOff = query.availabilityExceptions.some((exception) =>
      domain.hasIntersection(domain.getExceptionInterval(exception, schedule.timeZone), interval),
    );
    return isTimeOff || overlappingSessions.length > 0 ? { overlappingSessions, isTimeOff } : null;
  }
  return domain.planSeries({ schedule, findConflict, keptStarts });
}
