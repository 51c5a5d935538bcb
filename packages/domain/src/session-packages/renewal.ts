import { compareStrings } from '../text';
import type { LocalDate } from '../time';
import { getValidityDays, isRunningLow, listActivePackages } from './credits';
import type { PackageTerms, SessionPackage } from './session-package';

/** The most recently created package is at index 0. */
export function sortPackagesNewestFirst(sessionPackages: readonly SessionPackage[]): SessionPackage[] {
  return [...sessionPackages].sort(
    (left, right) => compareStrings(right.createdAt, left.createdAt) || compareStrings(right.startsOn, left.startsOn),
  );
}

export function getPackageTerms(sessionPackage: SessionPackage): Required<PackageTerms> {
  const { name, totalSessions, startsOn, price, currency, initialUsedSessions } = sessionPackage;
  return {
    name,
    totalSessions,
    startsOn,
    validityDays: getValidityDays(sessionPackage),
    price,
    currency,
    initialUsedSessions,
  };
}

export function getRenewalTerms(sessionPackage: SessionPackage, startsOn: LocalDate): Required<PackageTerms> {
  return { ...getPackageTerms(sessionPackage), startsOn, initialUsedSessions: 0 };
}

/**
 * Returns the package, out of one student's packages, that is running low with no other credits to follow it.
 * An exhausted package qualifies until its expiry date.
 */
export function findPackageToRenew(sessionPackages: readonly SessionPackage[], date: LocalDate): SessionPackage | null {
  const activePackages = listActivePackages(sessionPackages, date);
  if (activePackages.length > 1) return null;
  const unexpiredPackages = sessionPackages.filter(({ cancelled, expiresOn }) => !cancelled && expiresOn >= date);
  const lastPackage = activePackages[0] ?? sortPackagesNewestFirst(unexpiredPackages)[0];
  return lastPackage && isRunningLow(lastPackage) ? lastPackage : null;
}
