import type { Session, UpdateSessionInput } from '../sessions';
import { compareStrings } from '../text';
import { addDays, countDaysBetween, getInstant, getLocalDateTime, getWeekday } from '../time';
import type { UpdateSeriesInput } from './transitions';

/** Returns the scheduled sessions of the series that start after `session`, in start order. */
export function findFollowingSessions(session: Session, seriesSessions: readonly Session[]): Session[] {
  return seriesSessions
    .filter(({ id, status, startsAt }) => id !== session.id && status === 'scheduled' && startsAt > session.startsAt)
    .sort((left, right) => compareStrings(left.startsAt, right.startsAt));
}

type SeriesUpdateParameters = {
  session: Session;
  followingSessions: readonly Session[];
  /** The changed fields of `session`. */
  input: UpdateSessionInput;
  timeZone: string;
};

/**
 * Extends an edit of `session` to the following sessions. A new local time applies to all of them. A new date moves
 * those on the same weekday, so moving Tuesday to Wednesday leaves the series' Thursdays in place.
 */
export function buildSeriesUpdate({
  session,
  followingSessions,
  input,
  timeZone,
}: SeriesUpdateParameters): UpdateSeriesInput {
  const { startsAt, ...details } = input;
  if (!startsAt) return { ...details, occurrences: [session, ...followingSessions].map(({ id }) => ({ id })) };

  const previousStart = getLocalDateTime(session.startsAt, timeZone);
  const nextStart = getLocalDateTime(startsAt, timeZone);
  const dayOffset = countDaysBetween(previousStart.date, nextStart.date);
  const followingOccurrences = followingSessions.map((followingSession) => {
    const { id } = followingSession;
    const { date, time } = getLocalDateTime(followingSession.startsAt, timeZone);
    const nextDate = getWeekday(date) === getWeekday(previousStart.date) ? addDays(date, dayOffset) : date;
    const nextTime = nextStart.time === previousStart.time ? time : nextStart.time;
    const isMoved = nextDate !== date || nextTime !== time;
    return isMoved ? { id, startsAt: getInstant(nextDate, nextTime, timeZone) } : { id };
  });
  return { ...details, occurrences: [{ id: session.id, startsAt }, ...followingOccurrences] };
}
