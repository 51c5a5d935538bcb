import { compareStrings } from '../text';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import type { PackageStatus, SessionPackage } from './session-package';

export const LOW_CREDIT_COUNT = 1;
export const EXPIRY_WARNING_DAY_COUNT = 7;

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

/** True for an exhausted package too. An unused single-session package is not running low. */
export function isRunningLow(sessionPackage: SessionPackage): boolean {
  if (sessionPackage.cancelled || sessionPackage.usedSessions === 0) return false;
  return getRemainingCredits(sessionPackage) <= LOW_CREDIT_COUNT;
}

export function isExpiringSoon(sessionPackage: SessionPackage, date: LocalDate): boolean {
  if (getPackageStatus(sessionPackage, date) !== 'active') return false;
  return countDaysBetween(date, sessionPackage.expiresOn) <= EXPIRY_WARNING_DAY_COUNT;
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
