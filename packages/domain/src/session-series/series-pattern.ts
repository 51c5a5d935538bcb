import { DAYS_PER_WEEK } from '../schedule';
import type { Session } from '../sessions';
import { compareStrings } from '../text';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalDateTime,
  getWeekday,
  type Instant,
  type LocalDate,
  type LocalDateTime,
} from '../time';
import { listPatternDates } from './recurrence';

const SAMPLE_SESSION_COUNT = 28;
/** In a series of this length, every regular weekday occurs at least twice. */
const MIN_REPEATING_DAY_COUNT = 21;

type Occurrence = LocalDateTime & { session: Session; weekday: number };

export type SeriesPattern = {
  weekdays: number[];
  intervalWeeks: number;
  /** The date of the last session that is not cancelled. */
  endDate: LocalDate;
  /** The last session that follows the pattern. An extension copies its details. */
  templateSession: Session;
};

/** A series stores no rule, because its sessions are edited freely. Returns the pattern of its last sessions. */
export function inferSeriesPattern(seriesSessions: readonly Session[], timeZone: string): SeriesPattern | null {
  const occurrences = seriesSessions
    .filter(({ status }) => status !== 'cancelled')
    .sort((left, right) => compareStrings(left.startsAt, right.startsAt))
    .slice(-SAMPLE_SESSION_COUNT)
    .map((session): Occurrence => {
      const { date, time } = getLocalDateTime(session.startsAt, timeZone);
      return { session, date, time, weekday: getWeekday(date) };
    });
  const [firstOccurrence] = occurrences;
  const lastOccurrence = occurrences.at(-1);
  if (!firstOccurrence || !lastOccurrence) return null;

  const isRepeating = countDaysBetween(firstOccurrence.date, lastOccurrence.date) >= MIN_REPEATING_DAY_COUNT;
  const regularOccurrences = isRepeating ? omitRescheduledOccurrences(occurrences) : occurrences;
  const template = regularOccurrences.at(-1) ?? lastOccurrence;
  const intervalWeeks = hasWeekGap(occurrences, 2) && !hasWeekGap(occurrences, 1) ? 2 : 1;
  const lastCycle = regularOccurrences.filter(
    ({ date }) => countDaysBetween(date, template.date) < intervalWeeks * DAYS_PER_WEEK,
  );
  return {
    weekdays: Array.from(new Set([...lastCycle, template].map(({ weekday }) => weekday))).sort(),
    intervalWeeks,
    endDate: lastOccurrence.date,
    templateSession: template.session,
  };
}

/** A weekday and time that occurs only once belongs to a session that was moved on its own. */
function omitRescheduledOccurrences(occurrences: readonly Occurrence[]): Occurrence[] {
  return occurrences.filter(({ session, weekday, time }) =>
    occurrences.some((other) => other.session !== session && other.weekday === weekday && other.time === time),
  );
}

function hasWeekGap(occurrences: readonly Occurrence[], weekCount: number): boolean {
  const dates = new Set(occurrences.map(({ date }) => date));
  return occurrences.some(({ date }) => dates.has(addDays(date, weekCount * DAYS_PER_WEEK)));
}

/** Returns the first start of `pattern` that is after its last session and not before `today`. */
export function getExtensionStart(pattern: SeriesPattern, today: LocalDate, timeZone: string): Instant {
  const { date: startDate, time } = getLocalDateTime(pattern.templateSession.startsAt, timeZone);
  const dates = listPatternDates({ ...pattern, startDate }, SAMPLE_SESSION_COUNT);
  return getInstant(dates.find((date) => date > pattern.endDate && date >= today) ?? today, time, timeZone);
}
