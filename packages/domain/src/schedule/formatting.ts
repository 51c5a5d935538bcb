import { formatCount } from '../text';
import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  formatDateRange,
  formatLocalDate,
  formatMonthDay,
  formatRelativeDate,
  formatTime,
  getLocalDateTime,
  type DisplayContext,
  type Instant,
  type LocalDate,
} from '../time';
import type { ScheduleDay } from './schedule-day';
import { DAYS_PER_WEEK } from './weeks';

const QUARTER_SIGNS = ['', '¼', '½', '¾'];

/** "45 min", or hours to the nearest quarter: "20¾ h". */
export function formatTotalHours(durationMin: number): string {
  if (durationMin < 60) return `${durationMin} min`;
  const quarterCount = Math.round(durationMin / 15);
  return `${Math.floor(quarterCount / 4)}${QUARTER_SIGNS[quarterCount % 4]} h`;
}

/** "Now" from `startsAt` on, otherwise "in 20 min" or "in 2½ h". */
export function formatTimeUntil(startsAt: Instant, now: Instant): string {
  const minuteCount = Math.ceil(countMinutesBetween(now, startsAt));
  if (minuteCount <= 0) return 'Now';
  // Rounding down never promises more time than there is.
  return `in ${formatTotalHours(minuteCount < 60 ? minuteCount : minuteCount - (minuteCount % 15))}`;
}

/** "Yesterday", "Today" or "Tomorrow", otherwise the weekday: "Sunday". */
export function formatDayName(date: LocalDate, today: LocalDate): string {
  return isWithinOneDay(date, today) ? formatRelativeDate(date, today) : formatLocalDate(date, 'dddd');
}

/** What `formatDayName` leaves out: "Tuesday, Jan 12" for "Today", and "Jan 17" for "Sunday". */
export function formatDayCaption(date: LocalDate, today: LocalDate): string {
  const monthDayText = formatMonthDay(date, today);
  return isWithinOneDay(date, today) ? `${formatLocalDate(date, 'dddd')}, ${monthDayText}` : monthDayText;
}

/** For the middle of a sentence: "tomorrow at 9:00 AM", "Monday at 9:00 AM" or "Jan 26 at 9:00 AM". */
export function formatUpcomingInstant(instant: Instant, context: DisplayContext): string {
  const { date, time } = getLocalDateTime(instant, context.timeZone);
  return `${formatUpcomingDate(date, context.today)} at ${formatTime(time, context)}`;
}

function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  if (isWithinOneDay(date, today)) return formatDayName(date, today).toLowerCase();
  return countDaysBetween(today, date) < DAYS_PER_WEEK ? formatDayName(date, today) : formatMonthDay(date, today);
}

export function isWithinOneDay(date: LocalDate, today: LocalDate): boolean {
  return Math.abs(countDaysBetween(today, date)) <= 1;
}

/** "Jan 11–17" or "Jan 25–Feb 2", without a year. */
export function formatWeekName(weekStartDate: LocalDate): string {
  const endDate = addDays(weekStartDate, DAYS_PER_WEEK - 1);
  return formatDateRange(weekStartDate, endDate, endDate);
}

/** "20 sessions · 20¾ h". A week outside the current year names its year in place of the hours. */
export function formatWeekCaption(days: readonly ScheduleDay[], today: LocalDate): string {
  const sessionCount = days.reduce((sum, day) => sum + day.sessionCount, 0);
  const totalDurationMin = days.reduce((sum, day) => sum + day.totalDurationMin, 0);
  const countText = sessionCount === 0 ? 'No sessions' : formatCount(sessionCount, 'session');
  const years = days.map(({ date }) => date.slice(0, 4));
  if (!years.includes(today.slice(0, 4))) return `${years[0]} · ${countText}`;
  return sessionCount === 0 ? countText : `${countText} · ${formatTotalHours(totalDurationMin)}`;
}
