import { formatPackageStatement, type SessionPackage } from '@tutor/domain';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { listPayments } from '../payments/selectors';
import { listLinkedSessions } from './selectors';

/** Returns the tap handler that opens the share sheet with the package's statement. */
export function useShareStatement(sessionPackage: SessionPackage): () => void {
  const replica = useReplica();
  const display = useDisplay();
  const { device } = useAdapters();
  const { runAction } = useOverlays();

  return () => {
    const statement = formatPackageStatement({
      student: replica.getRow('students', sessionPackage.studentId),
      sessionPackage,
      linkedSessions: listLinkedSessions(replica, sessionPackage.id),
      payments: listPayments(replica, sessionPackage.id),
      display,
    });
    runAction(() => device.shareText(statement));
  };
}
