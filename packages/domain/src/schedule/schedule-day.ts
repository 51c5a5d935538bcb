import { getSessionInterval, type Session } from '../sessions';
import {
  countMinutesBetween,
  getLocalDateTime,
  getMinuteOfDay,
  hasIntersection,
  MINUTES_PER_DAY,
  type Instant,
  type Interval,
  type LocalDate,
} from '../time';

/** Wall-clock minutes from midnight, 0 to 1440. */
export type MinuteRange = { startMinute: number; endMinute: number };

/** The part of a session that lies on one day. */
export type ScheduleEntry = MinuteRange & {
  session: Session;
  /** True when the session started on the previous day. */
  isContinuation: boolean;
};

export type ScheduleDay = {
  date: LocalDate;
  /** The result of `getDayInterval` for `date`. */
  interval: Interval;
  entries: ScheduleEntry[];
  sessionCount: number;
  totalDurationMin: number;
};

type BuildScheduleDayParameters = Pick<ScheduleDay, 'date' | 'interval'> & {
  sessions: readonly Session[];
  timeZone: string;
};

/** Keeps those of `sessions` that intersect the day, in their order. One that crosses midnight is on both days. */
export function buildScheduleDay({ date, interval, sessions, timeZone }: BuildScheduleDayParameters): ScheduleDay {
  const entries = sessions.flatMap((session) => {
    const sessionInterval = getSessionInterval(session);
    if (!hasIntersection(sessionInterval, interval)) return [];
    const isContinuation = sessionInterval.start < interval.start;
    return [{ session, isContinuation, ...getMinuteRange(sessionInterval, interval, timeZone) }];
  });
  const countedEntries = entries.filter(isCountedEntry);
  const totalDurationMin = countedEntries.reduce((sum, { session }) => sum + session.durationMin, 0);
  return { date, interval, entries, sessionCount: countedEntries.length, totalDurationMin };
}

/** A session is counted on the day that it starts, unless it is cancelled. */
export function isCountedEntry({ session, isContinuation }: ScheduleEntry): boolean {
  return !isContinuation && session.status !== 'cancelled';
}

function getMinuteRange(interval: Interval, day: Interval, timeZone: string): MinuteRange {
  const start = interval.start < day.start ? day.start : interval.start;
  const startMinute = getWallClockMinute(start, day, timeZone);
  if (interval.end >= day.end) return { startMinute, endMinute: MINUTES_PER_DAY };
  // When clocks go back, the wall-clock end can precede the start. The range keeps at least its elapsed length.
  const elapsedEndMinute = startMinute + Math.ceil(countMinutesBetween(start, interval.end));
  const endMinute = Math.max(getWallClockMinute(interval.end, day, timeZone), elapsedEndMinute);
  return { startMinute, endMinute: Math.min(endMinute, MINUTES_PER_DAY) };
}

/** Zone conversion is slow, and only a day with a DST change needs it. */
function getWallClockMinute(instant: Instant, day: Interval, timeZone: string): number {
  return countMinutesBetween(day.start, day.end) === MINUTES_PER_DAY
    ? Math.floor(countMinutesBetween(day.start, instant))
    : getMinuteOfDay(getLocalDateTime(instant, timeZone).time);
}

/** Returns the first scheduled session of `entries` that has not ended: the one in progress, or the next. */
export function findCurrentOrNextSession(entries: readonly ScheduleEntry[], now: Instant): Session | undefined {
  return entries.find(({ session }) => session.status === 'scheduled' && getSessionInterval(session).end > now)
    ?.session;
}
