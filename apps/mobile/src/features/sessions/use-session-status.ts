import { getStatusInput, type Session, type SessionStatus, type SessionStatusInput } from '@tutor/domain';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useSyncEngine } from '../../workspace';
import { setSessionStatusMutation } from './mutations';
import { listOverlappedIds } from './selectors';
import { useOverlapPrompt } from './use-overlap-prompt';

const STATUS_MESSAGES: Record<SessionStatus, string> = {
  scheduled: 'Session is scheduled again',
  completed: 'Session completed',
  no_show: 'Marked as no-show',
  cancelled: 'Session cancelled',
};

export type StatusChange = { message: string; undoChange: () => Promise<unknown> };

type SessionStatusActions = {
  /** Resolves to null when the user declines the overlap prompt of a restored session. */
  saveStatus: (session: Session, input: SessionStatusInput) => Promise<StatusChange | null>;
  /** A tap handler: saves the status, then shows the result with Undo. */
  changeStatus: (session: Session, input: SessionStatusInput) => void;
};

export function useSessionStatus(): SessionStatusActions {
  const { device } = useAdapters();
  const enqueueWithOverlapPrompt = useOverlapPrompt();
  const { replicaStore } = useSyncEngine();
  const { runAction, showSnackbar } = useOverlays();

  async function saveStatus(session: Session, input: SessionStatusInput): Promise<StatusChange | null> {
    const { id } = session;
    const confirmedOverlapIds = listOverlappedIds(replicaStore.getState().replica, [session]);
    const undoInput = { ...getStatusInput(session), id, confirmedOverlapIds };
    if (!(await enqueueWithOverlapPrompt(setSessionStatusMutation, { ...input, id }))) return null;
    if (input.status === 'completed') device.playSuccessHaptic();
    return {
      message: describeStatusChange(session, replicaStore.getState().replica.getRow('sessions', id)),
      undoChange: () => enqueueWithOverlapPrompt(setSessionStatusMutation, undoInput),
    };
  }

  function changeStatus(session: Session, input: SessionStatusInput): void {
    runAction(async () => {
      const change = await saveStatus(session, input);
      if (change) showSnackbar({ message: change.message, action: { label: 'Undo', onPress: change.undoChange } });
    });
  }

  return { saveStatus, changeStatus };
}

function describeStatusChange(previousSession: Session, session: Session): string {
  const message = STATUS_MESSAGES[session.status];
  if (session.creditUsed === previousSession.creditUsed) return message;
  return `${message} · 1 credit ${session.creditUsed ? 'used' : 'returned'}`;
}
