import type { LocalDate } from '../time';

/** What a package can still cover. */
export type PackageCapacity = { unbookedCreditCount: number; expiresOn: LocalDate };

export type PackageWarning = { reason: 'credits' | 'expiry'; coveredCount: number };

/** Returns null when the package covers a session on each of `dates`. Otherwise names the tighter of its limits. */
export function getPackageWarning(capacity: PackageCapacity, dates: readonly LocalDate[]): PackageWarning | null {
  const validDateCount = dates.filter((date) => date <= capacity.expiresOn).length;
  if (capacity.unbookedCreditCount < validDateCount) {
    return { reason: 'credits', coveredCount: capacity.unbookedCreditCount };
  }
  return validDateCount < dates.length ? { reason: 'expiry', coveredCount: validDateCount } : null;
}
