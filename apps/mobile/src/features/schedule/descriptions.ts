import {
  createLocalTime,
  formatCount,
  formatLocalDate,
  formatTime,
  type LocalDate,
  type ScheduleDay,
  type ScheduleEntry,
  type TimeFormat,
} from '@tutor/domain';

/** "Tuesday, January 12". */
export function formatSpokenDate(date: LocalDate): string {
  return formatLocalDate(date, 'dddd, MMMM D');
}

export function describeDay({ date, sessionCount }: Pick<ScheduleDay, 'date' | 'sessionCount'>): string {
  return `${formatSpokenDate(date)}, ${formatCount(sessionCount, 'session')}`;
}

export function formatMinuteOfDay(minuteOfDay: number, format: TimeFormat): string {
  return formatTime(createLocalTime(minuteOfDay), format);
}

/** "2:00 PM", or "until 12:30 AM" for a session that started on the previous day. */
export function describeEntryTime(entry: ScheduleEntry, format: TimeFormat): string {
  const { isContinuation, startMinute, endMinute } = entry;
  return isContinuation ? `until ${formatMinuteOfDay(endMinute, format)}` : formatMinuteOfDay(startMinute, format);
}
