import type { AvailabilitySlot } from '../availability';
import { addDays, formatLocalDate, getMinuteOfDay, listDates, type LocalDate } from '../time';
import { isCountedEntry, type ScheduleDay } from './schedule-day';

export const DAYS_PER_WEEK = 7;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const DEFAULT_EARLIEST_MINUTE = 8 * 60;

export function listWeekDates(weekStartDate: LocalDate): LocalDate[] {
  return listDates(weekStartDate, addDays(weekStartDate, DAYS_PER_WEEK - 1));
}

/** Returns the seven weekdays in display order. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (firstWeekday + index) % DAYS_PER_WEEK);
}

/** "Monday", or "Mon" for the pattern "ddd". */
export function formatWeekday(weekday: number, pattern: 'dddd' | 'ddd' = 'dddd'): string {
  return formatLocalDate(addDays(REFERENCE_SUNDAY, weekday), pattern);
}

/** Returns the minute of the day at which the week's work starts: its earliest session or weekly hours. */
export function getEarliestMinute(days: readonly ScheduleDay[], slots: readonly AvailabilitySlot[]): number {
  const startMinutes = [
    ...days.flatMap(({ entries }) => entries.filter(isCountedEntry)).map(({ startMinute }) => startMinute),
    ...slots.map(({ startTime }) => getMinuteOfDay(startTime)),
  ];
  return startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_EARLIEST_MINUTE;
}
