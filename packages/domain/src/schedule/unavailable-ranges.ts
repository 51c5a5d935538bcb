import type { AvailabilitySlot, ExceptionHours } from '../availability';
import { END_OF_DAY, getMinuteOfDay, mergeIntervals, subtractIntervals, type Interval } from '../time';
import type { MinuteRange } from './schedule-day';

const WHOLE_DAY: Interval = { start: '00:00', end: END_OF_DAY };

/** Returns the parts of `weekday` outside the weekly hours. With no weekly hours defined, there are none. */
export function listUnavailableRanges(slots: readonly AvailabilitySlot[], weekday: number): MinuteRange[] {
  if (slots.length === 0) return [];
  const availableIntervals = slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ startTime, endTime }) => ({ start: startTime, end: endTime }));
  return subtractIntervals([WHOLE_DAY], availableIntervals).map(convertToMinuteRange);
}

/** Returns the time off of one date as disjoint ranges. */
export function mergeExceptionHours(exceptions: readonly ExceptionHours[]): MinuteRange[] {
  const intervals = exceptions.map(({ startTime, endTime }) => ({
    start: startTime ?? WHOLE_DAY.start,
    end: endTime ?? WHOLE_DAY.end,
  }));
  return mergeIntervals(intervals).map(convertToMinuteRange);
}

function convertToMinuteRange({ start, end }: Interval): MinuteRange {
  return { startMinute: getMinuteOfDay(start), endMinute: getMinuteOfDay(end) };
}
