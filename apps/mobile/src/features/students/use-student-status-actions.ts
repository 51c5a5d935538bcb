import type { Session, Student } from '@tutor/domain';
import { useOverlays } from '../../ui';
import { useEnqueueMutation } from '../../workspace';
import { useCancelSessions } from '../sessions/use-cancel-sessions';
import { updateStudentMutation } from './mutations';

const ARCHIVE_CANCEL_REASON = 'Student archived';

type StudentStatusActions = {
  /** Marks an invited student active, or restores an archived one. */
  activateStudent: () => Promise<void>;
  archiveStudent: (sessionsToCancel: readonly Session[]) => Promise<void>;
};

/** Each action takes effect at once and offers Undo. */
export function useStudentStatusActions({ id, status: previousStatus }: Student): StudentStatusActions {
  const enqueueMutation = useEnqueueMutation();
  const cancelSessions = useCancelSessions();
  const { showSnackbar } = useOverlays();
  const restoreStatus = (): Promise<void> => enqueueMutation(updateStudentMutation, { id, status: previousStatus });

  return {
    async activateStudent() {
      await enqueueMutation(updateStudentMutation, { id, status: 'active' });
      showSnackbar({
        message: previousStatus === 'archived' ? 'Student restored' : 'Student marked active',
        action: { label: 'Undo', onPress: restoreStatus },
      });
    },
    async archiveStudent(sessionsToCancel) {
      await enqueueMutation(updateStudentMutation, { id, status: 'archived' });
      const cancellation =
        sessionsToCancel.length > 0 ? await cancelSessions(sessionsToCancel, ARCHIVE_CANCEL_REASON) : null;
      async function undoArchive(): Promise<void> {
        await restoreStatus();
        await cancellation?.undoChange();
      }
      showSnackbar({
        message: cancellation ? `Student archived, ${cancellation.message}` : 'Student archived',
        action: { label: 'Undo', onPress: undoArchive },
      });
    },
  };
}
