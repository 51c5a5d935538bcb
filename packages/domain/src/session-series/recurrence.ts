import { createInvalidInputError } from '../domain-error';
import { LIMITS } from '../limits';
import { DAYS_PER_WEEK, listWeekDates } from '../schedule';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalDateTime,
  getWeekday,
  getWeekStartDate,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time';

const MONDAY = 1;

/** Weekday 0 is Sunday. As in iCalendar, weeks start on Monday and count from the week of the first session. */
export type RecurrencePattern = { startDate: LocalDate; weekdays: readonly number[]; intervalWeeks: number };

/** `endDate` is inclusive. */
export type Recurrence = RecurrencePattern & { timeZone: string; startTime: LocalTime; endDate: LocalDate };

/** Returns the first `dateCount` dates of the pattern, or none when it has no weekday. */
export function listPatternDates(pattern: RecurrencePattern, dateCount: number): LocalDate[] {
  const { startDate, weekdays, intervalWeeks } = pattern;
  const listMatchingDates = (weekStartDate: LocalDate): LocalDate[] =>
    listWeekDates(weekStartDate).filter((date) => weekdays.includes(getWeekday(date)));

  const [firstDate] = listMatchingDates(startDate);
  if (!firstDate) return [];
  const dates: LocalDate[] = [];
  let weekStartDate = getWeekStartDate(firstDate, MONDAY);
  while (dates.length < dateCount) {
    dates.push(...listMatchingDates(weekStartDate).filter((date) => date >= firstDate));
    weekStartDate = addDays(weekStartDate, intervalWeeks * DAYS_PER_WEEK);
  }
  return dates.slice(0, dateCount);
}

/** Stops one date after the series limit, so a distant `endDate` is detected without being expanded. */
export function listRecurrenceDates(recurrence: Recurrence): LocalDate[] {
  return listPatternDates(recurrence, LIMITS.maxSeriesSessionCount + 1).filter((date) => date <= recurrence.endDate);
}

/** Returns the start instants, which keep the same local time across DST. Throws `invalid_input` above the limit. */
export function expandRecurrence(recurrence: Recurrence): Instant[] {
  const { timeZone, startTime, intervalWeeks, endDate } = recurrence;
  if (!Number.isInteger(intervalWeeks) || intervalWeeks < 1) {
    throw createInvalidInputError('intervalWeeks', `must be a positive integer, received ${intervalWeeks}`);
  }
  const dates = listRecurrenceDates(recurrence);
  if (dates.length > LIMITS.maxSeriesSessionCount) {
    const message = `must give at most ${LIMITS.maxSeriesSessionCount} sessions, received ${endDate}`;
    throw createInvalidInputError('endDate', message);
  }
  return dates.map((date) => getInstant(date, startTime, timeZone));
}

/** Returns the same weekday and local time in the first later week in which that is after `today`. */
export function getNextWeeklyStart(startsAt: Instant, today: LocalDate, timeZone: string): Instant {
  const { date, time } = getLocalDateTime(startsAt, timeZone);
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK));
  return getInstant(addDays(date, (elapsedWeekCount + 1) * DAYS_PER_WEEK), time, timeZone);
}
