import {
  findPackageToRenew,
  getPackageStatus,
  isExpiringSoon,
  isPositivePrice,
  listActivePackages,
  sortPackagesNewestFirst,
  type LocalDate,
  type SessionPackage,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { getPackageAmountDue } from '../payments/selectors';

export const ACTION_GROUPS = ['unpaid', 'runningLow', 'expiring'] as const;
export const PACKAGE_GROUPS = [...ACTION_GROUPS, 'active', 'past'] as const;

export type ActionGroup = (typeof ACTION_GROUPS)[number];
export type PackageGroup = (typeof PACKAGE_GROUPS)[number];
export type PackagesByGroup = Record<PackageGroup, SessionPackage[]>;

export const PACKAGE_GROUP_TITLES: Record<PackageGroup, string> = {
  unpaid: 'Unpaid',
  runningLow: 'Running low',
  expiring: 'Expiring',
  active: 'Active',
  past: 'Past',
};

/**
 * A package is in every action group that applies to it, and in `active` or `past` only when none does.
 * An archived student's package needs action only while it is unpaid.
 */
export function groupPackages(replica: Replica, today: LocalDate): PackagesByGroup {
  const sessionPackages = sortPackagesNewestFirst(replica.listRows('packages'));
  const activePackages = listActivePackages(sessionPackages, today);
  const isStudentCurrent = ({ studentId }: SessionPackage): boolean =>
    replica.getRow('students', studentId).status !== 'archived';

  const unpaid = sessionPackages
    .filter((sessionPackage) => isPositivePrice(getPackageAmountDue(replica, sessionPackage)))
    .reverse();
  const runningLow = replica
    .listRows('students')
    .flatMap(({ id }) => findPackageToRenew(replica.listRowsByField('packages', 'studentId', id), today) ?? [])
    .filter(isStudentCurrent);
  const expiring = activePackages
    .filter((sessionPackage) => isExpiringSoon(sessionPackage, today))
    .filter(isStudentCurrent);

  const actionPackages = new Set([...unpaid, ...runningLow, ...expiring]);
  const needsNoAction = (sessionPackage: SessionPackage): boolean => !actionPackages.has(sessionPackage);
  return {
    unpaid,
    runningLow,
    expiring,
    active: activePackages.filter(needsNoAction),
    past: sessionPackages
      .filter((sessionPackage) => getPackageStatus(sessionPackage, today) !== 'active')
      .filter(needsNoAction),
  };
}
