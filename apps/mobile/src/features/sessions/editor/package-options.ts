import * as domain from '@tutor/domain';
import type { Replica } from '../../../sync/replica';
import { listBookedSessions } from '../../session-packages/selectors';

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

/** Credits go to sessions in start order, so a session that already has the package competes only with earlier ones. */
export function getPackageCapacity(
  replica: Replica,
  sessionPackage: domain.SessionPackage,
  editedSession: domain.Session | undefined,
): domain.PackageCapacity {
  const { id, expiresOn } = sessionPackage;
  const linkedSession = editedSession?.packageId === id ? editedSession : undefined;
  if (linkedSession?.creditUsed) return { unbookedCreditCount: 1, expiresOn };

  const bookedCount = listBookedSessions(replica, id).filter(
    ({ startsAt }) => !linkedSession || startsAt < linkedSession.startsAt,
  ).length;
  return { unbookedCreditCount: Math.max(0, domain.getRemainingCredits(sessionPackage) - bookedCount), expiresOn };
}
