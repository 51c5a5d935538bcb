import type { Session, UpdateSessionInput } from '../sessions';
import { compareStrings } from '../text';
import { addDays, countDaysBetween, getInstant, getLocalDateTime, type LocalDateTime, getWeekday } from '../time';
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

/** Extends an edit of `session` to the following sessions. The result names only the sessions that the edit applies to. */
export function buildSeriesUpdate({
  session,
  followingSessions,
  input,
  timeZone,
}: SeriesUpdateParameters): UpdateSeriesInput {
  const { startsAt, ...details } = input;
  if (!startsAt) return { ...details, occurrences: [session, ...followingSessions].map(({ id }) => ({ id })) };

  const hasDetails = Object.keys(details).length > 0;
  const move = { source: getLocalDateTime(session.startsAt, timeZone), target: getLocalDateTime(startsAt, timeZone) };
  const occurrences: UpdateSeriesInput['occurrences'] = [{ id: session.id, startsAt }];
  for (const { id, startsAt: currentStartsAt } of followingSessions) {
    const movedStart = getMovedStart(getLocalDateTime(currentStartsAt, timeZone), move);
    if (movedStart) occurrences.push({ id, startsAt: getInstant(movedStart.date, movedStart.time, timeZone) });
    else if (hasDetails) occurrences.push({ id });
  }
  return { ...details, occurrences };
}

type StartMove = { source: LocalDateTime; target: LocalDateTime };

/**
 * Returns null when the move does not apply to `start`. A new date applies only to the same weekday, so moving
 * Tuesdays to Wednesday leaves Thursdays unchanged. A new time alone also applies to other weekdays with the same time.
 */
function getMovedStart(start: LocalDateTime, { source, target }: StartMove): LocalDateTime | null {
  const dayOffset = countDaysBetween(source.date, target.date);
  if (getWeekday(start.date) === getWeekday(source.date)) {
    return { date: addDays(start.date, dayOffset), time: target.time === source.time ? start.time : target.time };
  }
  return dayOffset === 0 && start.time === source.time ? { date: start.date, time: target.time } : null;
}
