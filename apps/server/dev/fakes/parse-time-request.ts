import {
  addDays,
  formatLocalDate,
  getWeekStartDate,
  listDates,
  TIMES_OF_DAY,
  type LocalDate,
  type TimeSearch,
} from '@tutor/domain';

const TIME_REQUEST_PATTERN = /\b(find|book|schedule|free|slots?|available)\b/;
const MONDAY = 1;

/** Reads requests such as "Find an hour on Thursday afternoon" by keyword. Returns null for any other prompt. */
export function parseTimeRequest(prompt: string, today: LocalDate): TimeSearch | null {
  const text = prompt.toLowerCase();
  if (!TIME_REQUEST_PATTERN.test(text)) return null;
  return {
    dates: parseDates(text, today),
    timeOfDay: TIMES_OF_DAY.find((timeOfDay) => text.includes(timeOfDay)) ?? 'any',
    durationMin: parseDurationMin(text),
  };
}

function parseDates(text: string, today: LocalDate): LocalDate[] {
  if (text.includes('today')) return [today];
  if (text.includes('tomorrow')) return [addDays(today, 1)];
  const nextMonday = addDays(getWeekStartDate(today, MONDAY), 7);
  const startDate = text.includes('next week') ? nextMonday : today;
  const endDate = text.includes('this week') ? addDays(nextMonday, -1) : addDays(startDate, 6);
  const dates = listDates(startDate, endDate);
  const namedDates = dates.filter((date) => text.includes(formatLocalDate(date, 'dddd').toLowerCase()));
  return namedDates.length > 0 ? namedDates : dates;
}

function parseDurationMin(text: string): number {
  const [, amount, unit] = /(\d+(?:\.\d+)?)[\s-]*(min|hour)/.exec(text) ?? [];
  if (amount) return Math.round(Number(amount) * (unit === 'hour' ? 60 : 1));
  return text.includes('half an hour') ? 30 : 60;
}
