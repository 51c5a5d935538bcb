import {
  addDays,
  compareStrings,
  findAffectedSessions,
  getDateRangeInterval,
  groupExceptions,
  LIMITS,
  listDates,
  type AvailabilitySlot,
  type ExceptionPeriod,
  type ExceptionRange,
  type FreeIntervalQuery,
  type Interval,
  type LocalDate,
  type Session,
} from '@tutor/domain';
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

/** In start order. */
export function listWeekdaySlots(replica: Replica, weekday: number): AvailabilitySlot[] {
  return replica
    .listRowsByField('availabilitySlots', 'weekday', weekday)
    .sort((left, right) => compareStrings(left.startTime, right.startTime));
}

/** Returns the time off that ends on or after `fromDate`. A range in progress includes its earlier dates. */
export function listExceptionRanges(replica: Replica, fromDate: LocalDate): ExceptionRange[] {
  const earliestDate = addDays(fromDate, -LIMITS.maxTimeOffDays);
  const exceptions = replica.listRows('availabilityExceptions').filter(({ date }) => date >= earliestDate);
  return groupExceptions(exceptions).filter(({ endDate }) => endDate >= fromDate);
}

/** Returns the range that contains the row with `id`. */
export function findExceptionRange(replica: Replica, id: string): ExceptionRange | undefined {
  const exception = replica.findRow('availabilityExceptions', id);
  return exception ? listExceptionRanges(replica, exception.date).find(({ ids }) => ids.includes(id)) : undefined;
}

/** In start order. */
export function listAffectedSessions(replica: Replica, period: ExceptionPeriod, timeZone: string): Session[] {
  const interval = getDateRangeInterval(period.startDate, period.endDate, timeZone);
  return findAffectedSessions(listSessionsAroundInterval(replica, interval), period, timeZone);
}
