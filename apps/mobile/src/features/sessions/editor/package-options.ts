import * as domain from '@tutor/domain';
import type { Replica } from '../../../sync/replica';
import { countBookedSessions } from '../../session-packages/selectors';

/** Returns the student's active packages, the first to expire first. A past session can use one that was active then. */
export function listBookablePackages(
  replica: Replica,
  { studentId, startsAt }: Pick<domain.Session, 'studentId' | 'startsAt'>,
  { today, timeZone }: domain.DisplayContext,
): domain.SessionPackage[] {
  const date = domain.getLocalDate(startsAt, timeZone);
  const sessionPackages = replica.listRowsByField('packages', 'studentId', studentId);
  return domain.listActivePackages(sessionPackages, date < today ? date : today);
}

/** The credit that `editedSession` has booked or used counts as available to it. */
export function getPackageCapacity(
  replica: Replica,
  sessionPackage: domain.SessionPackage,
  editedSession: domain.Session | undefined,
): domain.PackageCapacity {
  const hasOwnCredit =
    editedSession?.packageId === sessionPackage.id &&
    (editedSession.status === 'scheduled' || editedSession.creditUsed);
  const creditCount =
    domain.getRemainingCredits(sessionPackage) - countBookedSessions(replica, sessionPackage.id) + Number(hasOwnCredit);
  return { unbookedCreditCount: Math.max(0, creditCount), expiresOn: sessionPackage.expiresOn };
}
