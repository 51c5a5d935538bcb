import { addDays, listDates, type FreeIntervalQuery, type Interval } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { listSessionsAroundInterval } from '../sessions/selectors';

/** Returns the hours, time off and sessions around `range`, as the domain's availability functions take them. */
export function getFreeIntervalQuery(replica: Replica, timeZone: string, range: Interval): FreeIntervalQuery {
  // A local date is at most one day from the UTC date.
  const dates = listDates(addDays(range.start.slice(0, 10), -1), addDays(range.end.slice(0, 10), 1));
  return {
    timeZone,
    availabilitySlots: replica.listRows('availabilitySlots'),
    availabilityExceptions: dates.flatMap((date) => replica.listRowsByField('availabilityExceptions', 'date', date)),
    sessions: listSessionsAroundInterval(replica, range),
    rangeStart: range.start,
    rangeEnd: range.end,
  };
}
