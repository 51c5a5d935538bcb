import { LIMITS } from '../limits';
import type { PackageCapacity, Session } from '../sessions';
import { getLocalDateTime, type Instant, type LocalDate } from '../time';
import { expandRecurrence, listPatternDates, listRecurrenceDates, type Recurrence } from './recurrence';

export type SeriesEnd =
  { kind: 'count'; sessionCount: number } | { kind: 'date'; endDate: LocalDate } | { kind: 'package' };

export type RepeatRule = { intervalWeeks: number; weekdays: number[]; end: SeriesEnd };

/** A recurrence that ends at `endDate` or after `maxSessionCount` booked sessions, whichever comes first. */
export type SeriesSchedule = Recurrence & { maxSessionCount: number };

export type SeriesScheduleParameters = {
  rule: RepeatRule;
  startsAt: Instant;
  packageCapacity: PackageCapacity | null;
  timeZone: string;
};

export function getSeriesSchedule({
  rule,
  startsAt,
  packageCapacity,
  timeZone,
}: SeriesScheduleParameters): SeriesSchedule {
  const { end, ...frequency } = rule;
  const { date: startDate, time: startTime } = getLocalDateTime(startsAt, timeZone);
  const pattern = { ...frequency, timeZone, startDate, startTime };
  if (end.kind === 'date') return { ...pattern, endDate: end.endDate, maxSessionCount: Infinity };

  const maxEndDate = listPatternDates(pattern, LIMITS.maxSeriesSessionCount).at(-1) ?? startDate;
  if (end.kind === 'count') return { ...pattern, endDate: maxEndDate, maxSessionCount: end.sessionCount };

  const { unbookedCreditCount = 0, expiresOn = maxEndDate } = packageCapacity ?? {};
  return { ...pattern, endDate: expiresOn < maxEndDate ? expiresOn : maxEndDate, maxSessionCount: unbookedCreditCount };
}

/** Returns the dates that `schedule` books when none is skipped. */
export function listSeriesDates(schedule: SeriesSchedule): LocalDate[] {
  return listRecurrenceDates(schedule).slice(0, schedule.maxSessionCount);
}

export type SeriesConflict = { overlappingSessions: Session[]; isTimeOff: boolean };
export type PlannedOccurrence = { startsAt: Instant; conflict: SeriesConflict | null; isSkipped: boolean };

type PlanSeriesParameters = {
  schedule: SeriesSchedule;
  findConflict: (startsAt: Instant) => SeriesConflict | null;
  /** The conflicting starts that the user chose to book. */
  keptStarts: readonly Instant[];
};

/** A conflicting start is skipped unless it is kept. A skipped start does not count toward `maxSessionCount`. */
export function planSeries({ schedule, findConflict, keptStarts }: PlanSeriesParameters): PlannedOccurrence[] {
  const occurrences: PlannedOccurrence[] = [];
  let bookedCount = 0;
  for (const startsAt of expandRecurrence(schedule)) {
    if (bookedCount >= schedule.maxSessionCount) break;
    const conflict = findConflict(startsAt);
    const isSkipped = conflict !== null && !keptStarts.includes(startsAt);
    occurrences.push({ startsAt, conflict, isSkipped });
    if (!isSkipped) bookedCount += 1;
  }
  return occurrences;
}
