import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { LIMITS } from '../limits';
import { MS_PER_DAY, type Instant } from './instants';
import type { Interval } from './intervals';
import { END_OF_DAY, type LocalTime } from './local-time';

dayjs.extend(utc);
dayjs.extend(timezone);

/** A calendar date without a zone: "2027-01-12". */
export type LocalDate = string;

export type LocalDateTime = { date: LocalDate; time: LocalTime };

export function isValidLocalDate(date: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date)) return false;
  const parsedDate = dayjs.utc(date);
  const year = parsedDate.year();
  return year >= LIMITS.minYear && year <= LIMITS.maxYear && parsedDate.format('YYYY-MM-DD') === date;
}

/** True for an IANA zone name that this runtime knows. Offsets such as "+01:00" are not zone names. */
export function isValidTimeZone(timeZone: string): boolean {
  if (!/^[A-Za-z][\w+/-]{0,63}$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A time skipped by DST moves forward by the gap; a repeated time resolves to the earlier instant. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  if (time === END_OF_DAY) return getInstant(addDays(date, 1), '00:00', timeZone);
  return dayjs.tz(`${date}T${time}`, timeZone).toISOString();
}

export function getLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const text = dayjs(instant).tz(timeZone).format('YYYY-MM-DD HH:mm');
  return { date: text.slice(0, 10), time: text.slice(11) };
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getLocalDateTime(instant, timeZone).date;
}

/** Returns the interval from the start of `startDate` to the end of `endDate`. */
export function getDateRangeInterval(startDate: LocalDate, endDate: LocalDate, timeZone: string): Interval {
  return { start: getInstant(startDate, '00:00', timeZone), end: getInstant(endDate, END_OF_DAY, timeZone) };
}

/** The interval is 23 or 25 hours long on the day of a DST change. */
export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return getDateRangeInterval(date, date, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Both ends are inclusive. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStartDate(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** `pattern` uses dayjs format tokens. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}
