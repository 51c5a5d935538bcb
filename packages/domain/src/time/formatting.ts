import { countDaysBetween, formatLocalDate, getLocalDateTime, type LocalDate } from './calendar';
import type { Instant } from './instants';
import type { Interval } from './intervals';
import type { LocalTime } from './local-time';

export type TimeFormat = { uses24HourClock: boolean };

/** What the reader's dates and times are relative to. */
export type DisplayContext = TimeFormat & { timeZone: string; today: LocalDate };

/** "2:00 PM" or "14:00". The space is non-breaking. */
export function formatTime(time: LocalTime, { uses24HourClock }: TimeFormat): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** "2:00–3:00 PM", "11:30 AM–12:30 PM" or "14:00–15:00". */
export function formatTimeRange(startTime: LocalTime, endTime: LocalTime, format: TimeFormat): string {
  const startText = formatTime(startTime, format);
  const endText = formatTime(endTime, format);
  const isSameDay = startTime < endTime && !endTime.startsWith('24');
  const sharesPeriod = !format.uses24HourClock && isSameDay && startText.slice(-2) === endText.slice(-2);
  return `${sharesPeriod ? startText.slice(0, -3) : startText}–${endText}`;
}

/** "Jan 12", with the year when it differs from the year of `today`. */
export function formatMonthDay(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : 'MMM D, YYYY');
}

/** "Tue, Jan 12". */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return `${formatLocalDate(date, 'ddd')}, ${formatMonthDay(date, today)}`;
}

/** "Jan 11–17" or "Jan 25–Feb 2". */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate, today: LocalDate): string {
  const endText = formatMonthDay(endDate, today);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatLocalDate(startDate, 'MMM D')}–${isSameMonth ? endText.replace(/^\w+ /, '') : endText}`;
}

/** "Yesterday", "Today", "Tomorrow", "Thu" within the next six days, otherwise "Tue, Jan 26". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount > 1 && dayCount < 7 ? formatLocalDate(date, 'ddd') : formatWeekdayDate(date, today);
}

/** "2:00 PM". */
export function formatInstantTime(instant: Instant, context: Omit<DisplayContext, 'today'>): string {
  return formatTime(getLocalDateTime(instant, context.timeZone).time, context);
}

/** "Today, 2:00 PM". */
export function formatRelativeInstant(instant: Instant, context: DisplayContext): string {
  const { date, time } = getLocalDateTime(instant, context.timeZone);
  return `${formatRelativeDate(date, context.today)}, ${formatTime(time, context)}`;
}

/** "2:00–3:00 PM", for an interval of instants. */
export function formatIntervalTimes({ start, end }: Interval, context: Omit<DisplayContext, 'today'>): string {
  const { timeZone } = context;
  return formatTimeRange(getLocalDateTime(start, timeZone).time, getLocalDateTime(end, timeZone).time, context);
}
