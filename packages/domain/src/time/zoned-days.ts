import { addDays, getInstant, listDates, type LocalDate } from './calendar';
import { addMinutes, countMinutesBetween, type Instant } from './instants';
import type { Interval } from './intervals';
import { getMinuteOfDay, MINUTES_PER_DAY, type LocalTime } from './local-time';

export type ZonedDay = { date: LocalDate; timeZone: string; interval: Interval };

/** Both ends are inclusive. A zone conversion is slow, so each day's end is reused as the next day's start. */
export function listZonedDays(startDate: LocalDate, endDate: LocalDate, timeZone: string): ZonedDay[] {
  const days: ZonedDay[] = [];
  for (const date of listDates(startDate, endDate)) {
    const start = days.at(-1)?.interval.end ?? getInstant(date, '00:00', timeZone);
    days.push({ date, timeZone, interval: { start, end: getInstant(addDays(date, 1), '00:00', timeZone) } });
  }
  return days;
}

/** `getInstant`, without a zone conversion unless the offset changes during `day`. */
export function getDayInstant({ date, timeZone, interval }: ZonedDay, time: LocalTime): Instant {
  const hasConstantOffset = countMinutesBetween(interval.start, interval.end) === MINUTES_PER_DAY;
  return hasConstantOffset ? addMinutes(interval.start, getMinuteOfDay(time)) : getInstant(date, time, timeZone);
}
