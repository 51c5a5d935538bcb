import { createInvalidInputError } from '../domain-error';
import { LIMITS } from '../limits';
import { getSessionInterval, type Session } from '../sessions';
import { deleteRow, insertRow, type RowChange } from '../sync';
import { compareStrings } from '../text';
import { addDays, countDaysBetween, getDateRangeInterval, hasIntersection, listDates, type LocalDate } from '../time';
import type { AvailabilityException } from './availability';
import { getExceptionInterval } from './free-intervals';
import { assertEndAfterStart } from './slots';

export type ExceptionHours = Pick<AvailabilityException, 'allDay' | 'startTime' | 'endTime'>;

/** The same hours on every date from `startDate` to `endDate`, both inclusive. */
export type ExceptionPeriod = ExceptionHours & { startDate: LocalDate; endDate: LocalDate };

/** A period as it is stored: `ids` has one row id per date, in date order. */
export type ExceptionRange = ExceptionPeriod & { ids: string[] };

/** An edit names the rows of the previous range in `replacedIds`. */
export type SaveExceptionRangeInput = ExceptionRange & { replacedIds?: string[] };

export function countPeriodDays({ startDate, endDate }: Pick<ExceptionPeriod, 'startDate' | 'endDate'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

type SaveExceptionRangeParameters = { range: ExceptionRange; replacedExceptions: readonly AvailabilityException[] };

export function saveExceptionRange({ range, replacedExceptions }: SaveExceptionRangeParameters): RowChange[] {
  assertValidDates(range);
  const hours = normalizeHours(range);
  return [
    ...range.ids.flatMap((id, index) =>
      insertRow('availabilityExceptions', { id, date: addDays(range.startDate, index), ...hours }),
    ),
    ...deleteExceptions(replacedExceptions),
  ];
}

export function deleteExceptions(exceptions: readonly AvailabilityException[]): RowChange[] {
  return exceptions.flatMap(({ id }) => deleteRow('availabilityExceptions', id));
}

function assertValidDates(range: ExceptionRange): void {
  const dayCount = countPeriodDays(range);
  if (dayCount < 1 || dayCount > LIMITS.maxTimeOffDays) {
    const message = `must give 1 to ${LIMITS.maxTimeOffDays} days from startDate ${range.startDate}`;
    throw createInvalidInputError('endDate', `${message}, received ${range.endDate}`);
  }
  if (range.ids.length !== dayCount) {
    throw createInvalidInputError(
      'ids',
      `must have one id for each of ${dayCount} dates, received ${range.ids.length}`,
    );
  }
}

function normalizeHours({ allDay, startTime, endTime }: ExceptionHours): ExceptionHours {
  if (allDay) return { allDay, startTime: null, endTime: null };
  if (startTime === null || endTime === null) {
    throw createInvalidInputError(startTime === null ? 'startTime' : 'endTime', 'is required when allDay is false');
  }
  assertEndAfterStart({ startTime, endTime });
  return { allDay, startTime, endTime };
}

/** Joins consecutive dates that have the same hours. The result is in start order. */
export function groupExceptions(exceptions: readonly AvailabilityException[]): ExceptionRange[] {
  const sortedExceptions = [...exceptions].sort(
    (left, right) =>
      compareStrings(left.date, right.date) || compareStrings(left.startTime ?? '', right.startTime ?? ''),
  );
  const ranges: ExceptionRange[] = [];
  for (const { id, date, allDay, startTime, endTime } of sortedExceptions) {
    const previousDate = addDays(date, -1);
    const continuedRange = ranges.findLast(
      (range) => range.endDate === previousDate && range.startTime === startTime && range.endTime === endTime,
    );
    if (continuedRange) {
      continuedRange.endDate = date;
      continuedRange.ids.push(id);
    } else {
      ranges.push({ ids: [id], startDate: date, endDate: date, allDay, startTime, endTime });
    }
  }
  return ranges;
}

/** Returns those of `sessions` that are still scheduled and intersect `period`. */
export function findAffectedSessions(
  sessions: readonly Session[],
  period: ExceptionPeriod,
  timeZone: string,
): Session[] {
  const { startDate, endDate } = period;
  const intervals = period.allDay
    ? [getDateRangeInterval(startDate, endDate, timeZone)]
    : listDates(startDate, endDate).map((date) => getExceptionInterval({ ...period, date }, timeZone));
  return sessions.filter((session) => {
    const sessionInterval = getSessionInterval(session);
    return session.status === 'scheduled' && intervals.some((interval) => hasIntersection(interval, sessionInterval));
  });
}
