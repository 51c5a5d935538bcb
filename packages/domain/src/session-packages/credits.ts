import { compareStrings } from '../text';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import type { PackageStatus, SessionPackage } from './session-package';

/** Validity is inclusive: 30 days from 1 March ends on 30 March. */
export function getExpiryDate(startsOn: LocalDate, validityDays: number): LocalDate {
  return addDays(startsOn, validityDays - 1);
}

export function getValidityDays({ startsOn, expiresOn }: SessionPackage): number {
  return countDaysBetween(startsOn, expiresOn) + 1;
}

export function getRemainingCredits({ totalSessions, usedSessions }: SessionPackage): number {
  return totalSessions - usedSessions;
}

export function getPackageStatus(sessionPackage: SessionPackage, date: LocalDate): PackageStatus {
  if (sessionPackage.cancelled) return 'cancelled';
  if (getRemainingCredits(sessionPackage) === 0) return 'exhausted';
  return date > sessionPackage.expiresOn ? 'expired' : 'active';
}

/** Returns the packages that are active on `date`, the first to expire first. */
export function listActivePackages(sessionPackages: readonly SessionPackage[], date: LocalDate): SessionPackage[] {
  return sessionPackages
    .filter((sessionPackage) => getPackageStatus(sessionPackage, date) === 'active')
    .sort((left, right) => compareStrings(left.expiresOn, right.expiresOn));
}

export function countActiveCredits(sessionPackages: readonly SessionPackage[], date: LocalDate): number {
  return listActivePackages(sessionPackages, date).reduce(
    (creditCount, sessionPackage) => creditCount + getRemainingCredits(sessionPackage),
    0,
  );
}
