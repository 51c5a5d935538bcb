import {
  addDays,
  formatWeekdayDate,
  getInstant,
  type Instant,
  type Interval,
  type LocalDate,
  type LocalTime,
} from '../time';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'any'] as const;
type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** What the model states. It contains no clock time, so the model cannot choose one. */
export type TimeSearch = { dates: LocalDate[]; timeOfDay: TimeOfDay; durationMin: number };

/** `freeStarts` were free when the server answered. */
export type SessionProposal = TimeSearch & { freeStarts: Instant[] };

/** A session must fit inside its window. */
const LOCAL_WINDOWS: Record<TimeOfDay, { start: LocalTime; end: LocalTime }> = {
  morning: { start: '00:00', end: '12:00' },
  afternoon: { start: '12:00', end: '18:00' },
  evening: { start: '17:00', end: '24:00' },
  any: { start: '00:00', end: '24:00' },
};

type SearchRange = { date: LocalDate; range: Interval };

/** Returns the instants to pass to `findFreeStarts` for each date, without the time before `now`. */
export function listSearchRanges({ dates, timeOfDay }: TimeSearch, now: Instant, timeZone: string): SearchRange[] {
  const localWindow = LOCAL_WINDOWS[timeOfDay];
  return dates.flatMap((date) => {
    const start = getInstant(date, localWindow.start, timeZone);
    const end = getInstant(date, localWindow.end, timeZone);
    return end > now ? [{ date, range: { start: start > now ? start : now, end } }] : [];
  });
}

/** "60 min in the afternoon on Thu, Jan 14". */
export function formatTimeSearch({ dates, timeOfDay, durationMin }: TimeSearch, today: LocalDate): string {
  const timeOfDayText = timeOfDay === 'any' ? '' : ` in the ${timeOfDay}`;
  return `${durationMin} min${timeOfDayText} ${formatSearchDates(dates, today)}`;
}

/** `dates` is sorted. Only consecutive dates are described as a range, because the days between them were searched. */
function formatSearchDates(dates: readonly LocalDate[], today: LocalDate): string {
  const dateTexts = dates.map((date) => formatWeekdayDate(date, today));
  const isRange = dates.length > 1 && dates.slice(1).every((date, index) => addDays(date, -1) === dates[index]);
  return isRange ? `between ${dateTexts[0]} and ${dateTexts.at(-1)}` : `on ${dateTexts.join(' or ')}`;
}
