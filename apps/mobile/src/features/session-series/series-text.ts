import {
  formatCount,
  formatMonthDay,
  formatWeekday,
  listWeekdays,
  type LocalDate,
  type RecurrencePattern,
} from '@tutor/domain';

export type SeriesScope = 'single' | 'following';

export const SERIES_SCOPE_LABELS: Record<SeriesScope, string> = {
  single: 'This session',
  following: 'This and following',
};

/** "Every Tuesday" or "Every other Tue, Thu". */
export function formatFrequency(
  { weekdays, intervalWeeks }: Omit<RecurrencePattern, 'startDate'>,
  firstWeekday: number,
): string {
  const names = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, weekdays.length === 1 ? 'dddd' : 'ddd'));
  return `Every ${intervalWeeks === 2 ? 'other ' : ''}${names.join(', ')}`;
}

/** "12 sessions, Jan 12 to Mar 30". */
export function formatSeriesDates(dates: readonly LocalDate[], today: LocalDate): string {
  const [firstDate, ...laterDates] = dates;
  const lastDate = laterDates.at(-1);
  if (!firstDate) return 'No sessions';
  const endText = lastDate ? ` to ${formatMonthDay(lastDate, today)}` : '';
  return `${formatCount(dates.length, 'session')}, ${formatMonthDay(firstDate, today)}${endText}`;
}
