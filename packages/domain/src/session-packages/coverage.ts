import type { Session } from '../sessions/session';
import { END_OF_DAY, getDateRangeInterval, getInstant } from '../time';
import { getExpiryDate, getRemainingCredits } from './credits';
import type { PackageTerms, SessionPackage } from './session-package';

type CoverageParameters = {
  sessionPackages: readonly SessionPackage[];
  /** Every scheduled session of the student, past ones included, in start order. */
  scheduledSessions: readonly Session[];
  timeZone: string;
};

/** Returns the sessions that will get no credit: they have no package, or it runs out or expires before them. */
export function listUncoveredSessions({ sessionPackages, scheduledSessions, timeZone }: CoverageParameters): Session[] {
  const coveredSessions = new Set(
    sessionPackages.flatMap((sessionPackage) => listCoveredSessions(sessionPackage, scheduledSessions, timeZone)),
  );
  return scheduledSessions.filter((session) => !coveredSessions.has(session));
}

function listCoveredSessions(
  sessionPackage: SessionPackage,
  scheduledSessions: readonly Session[],
  timeZone: string,
): Session[] {
  const linkedSessions = scheduledSessions.filter((session) => session.packageId === sessionPackage.id);
  if (sessionPackage.cancelled || linkedSessions.length === 0) return [];
  const expiresAt = getInstant(sessionPackage.expiresOn, END_OF_DAY, timeZone);
  return linkedSessions.filter(({ startsAt }) => startsAt < expiresAt).slice(0, getRemainingCredits(sessionPackage));
}

export type CoverageTerms = Pick<PackageTerms, 'totalSessions' | 'initialUsedSessions' | 'startsOn' | 'validityDays'>;

/** Returns the first of `sessions` that fit the dates and the credits of a new package with `terms`. */
export function listCoverableSessions(terms: CoverageTerms, sessions: readonly Session[], timeZone: string): Session[] {
  const { totalSessions, initialUsedSessions = 0, startsOn, validityDays } = terms;
  const { start, end } = getDateRangeInterval(startsOn, getExpiryDate(startsOn, validityDays), timeZone);
  return sessions
    .filter(({ startsAt }) => startsAt >= start && startsAt < end)
    .slice(0, Math.max(0, totalSessions - initialUsedSessions));
}
