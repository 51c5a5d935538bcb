import * as domain from '@tutor/domain';
import type { Replica } from '../../../sync/replica';
import { getFreeIntervalQuery } from '../../availability/selectors';

const SEARCH_DAY_COUNT = 14;
const SUGGESTION_COUNT = 3;
const HALF_HOUR_MS = 30 * domain.MS_PER_MINUTE;
const FALLBACK_START_TIME = '09:00';

export type StartSearch = {
  replica: Replica;
  now: domain.Instant;
  timeZone: string;
  durationMin: number;
  /** The session being moved, whose own time counts as free. */
  editedSessionId?: string;
};

/** Times that have passed are left out of today, but not out of an earlier day. */
function listFreeStarts(search: StartSearch, date: domain.LocalDate): domain.Instant[] {
  const { replica, now, timeZone, durationMin, editedSessionId } = search;
  const day = domain.getDayInterval(date, timeZone);
  const range = day.start <= now && now < day.end ? { ...day, start: getNextHalfHour(now) } : day;
  const query = getFreeIntervalQuery(replica, timeZone, range);
  const sessions = query.sessions.filter(({ id }) => id !== editedSessionId);
  return domain.findFreeStarts({ ...query, sessions }, durationMin);
}

function getNextHalfHour(now: domain.Instant): domain.Instant {
  return new Date(Math.ceil(Date.parse(now) / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
}

/** Returns the first free start on `date`, or in the next two weeks when there is no `date`. */
export function suggestStart(search: StartSearch, date: domain.LocalDate | undefined): domain.Instant {
  const { now, timeZone } = search;
  const today = domain.getLocalDate(now, timeZone);
  for (const searchedDate of date ? [date] : domain.listDates(today, domain.addDays(today, SEARCH_DAY_COUNT))) {
    const [freeStart] = listFreeStarts(search, searchedDate);
    if (freeStart) return freeStart;
  }
  return date && date !== today ? domain.getInstant(date, FALLBACK_START_TIME, timeZone) : getNextHalfHour(now);
}

/** Returns the free starts on the day of `startsAt` that are nearest to it, in time order. */
export function listNearestFreeStarts(search: StartSearch, startsAt: domain.Instant): domain.Instant[] {
  const getDistanceMin = (start: domain.Instant): number => Math.abs(domain.countMinutesBetween(start, startsAt));
  return listFreeStarts(search, domain.getLocalDate(startsAt, search.timeZone))
    .sort((left, right) => getDistanceMin(left) - getDistanceMin(right))
    .slice(0, SUGGESTION_COUNT)
    .sort(domain.compareStrings);
}
