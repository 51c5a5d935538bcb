import { getSessionInterval, type Session } from '../sessions';
import {
  clipIntervals,
  containsInterval,
  getDayInstant,
  getDayInterval,
  getInstant,
  getLocalDate,
  getWeekday,
  listZonedDays,
  mergeIntervals,
  normalizeInstant,
  subtractIntervals,
  type Instant,
  type Interval,
} from '../time';
import type { Availability, AvailabilityException } from './availability';

/** Returns the weekly hours inside `range` as instants. Adjacent slots merge, also across midnight. */
function getSlotIntervals({ timeZone, availabilitySlots }: Availability, range: Interval): Interval[] {
  const days = listZonedDays(getLocalDate(range.start, timeZone), getLocalDate(range.end, timeZone), timeZone);
  const intervals = days.flatMap((day) => {
    const weekday = getWeekday(day.date);
    return availabilitySlots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => ({ start: getDayInstant(day, slot.startTime), end: getDayInstant(day, slot.endTime) }));
  });
  return clipIntervals(mergeIntervals(intervals), range);
}

export function getExceptionInterval(exception: Omit<AvailabilityException, 'id'>, timeZone: string): Interval {
  const { date, allDay, startTime, endTime } = exception;
  if (allDay || !startTime || !endTime) return getDayInterval(date, timeZone);
  return { start: getInstant(date, startTime, timeZone), end: getInstant(date, endTime, timeZone) };
}

/** Returns the time off inside `range` as instants. */
function getExceptionIntervals({ timeZone, availabilityExceptions }: Availability, range: Interval): Interval[] {
  const startDate = getLocalDate(range.start, timeZone);
  const endDate = getLocalDate(range.end, timeZone);
  const intervals = availabilityExceptions
    .filter(({ date }) => date >= startDate && date <= endDate)
    .map((exception) => getExceptionInterval(exception, timeZone));
  return clipIntervals(mergeIntervals(intervals), range);
}

export type AvailabilityWarning = 'time_off' | 'outside_hours';

/** With no weekly hours defined, only time off gives a warning. */
export function getAvailabilityWarning(availability: Availability, interval: Interval): AvailabilityWarning | null {
  if (getExceptionIntervals(availability, interval).length > 0) return 'time_off';
  if (availability.availabilitySlots.length === 0) return null;
  const isCovered = getSlotIntervals(availability, interval).some((slot) => containsInterval(slot, interval));
  return isCovered ? null : 'outside_hours';
}

export type FreeIntervalQuery = Availability & { sessions: readonly Session[]; rangeStart: Instant; rangeEnd: Instant };

/** Returns the weekly hours in the range, minus time off and sessions that are not cancelled. */
export function findFreeIntervals(query: FreeIntervalQuery): Interval[] {
  const range = { start: normalizeInstant(query.rangeStart), end: normalizeInstant(query.rangeEnd) };
  const sessionIntervals = query.sessions.filter(({ status }) => status !== 'cancelled').map(getSessionInterval);
  return subtractIntervals(getSlotIntervals(query, range), [
    ...getExceptionIntervals(query, range),
    ...sessionIntervals,
  ]);
}
