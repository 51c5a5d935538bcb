import {
  END_OF_DAY,
  formatDateRange,
  formatTimeRange,
  formatWeekdayDate,
  type LocalDate,
  type TimeFormat,
} from '../time';
import type { ExceptionHours, ExceptionPeriod } from './exception-ranges';
import type { TimeRange } from './slots';

/** "9 AM–6:30 PM", "09:00–18:30" or "All day". */
export function formatCompactTimeRange({ startTime, endTime }: TimeRange, format: TimeFormat): string {
  if (startTime === '00:00' && endTime === END_OF_DAY) return 'All day';
  const text = formatTimeRange(startTime, endTime, format);
  return format.uses24HourClock ? text : text.replace(/:00/g, '');
}

export function formatExceptionHours({ startTime, endTime }: ExceptionHours, format: TimeFormat): string {
  return startTime && endTime ? formatTimeRange(startTime, endTime, format) : 'All day';
}

/** "Fri, Jan 15" or "Feb 15–19". */
export function formatExceptionDates({ startDate, endDate }: ExceptionPeriod, today: LocalDate): string {
  return startDate === endDate ? formatWeekdayDate(startDate, today) : formatDateRange(startDate, endDate, today);
}
