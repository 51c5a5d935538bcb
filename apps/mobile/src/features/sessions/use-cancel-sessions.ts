import { formatCount, type Session } from '@tutor/domain';
import { useEnqueueMutation, useSyncEngine } from '../../workspace';
import { cancelSessionsMutation, reopenSessionsMutation } from './mutations';
import { listOverlappedIds } from './selectors';
import { useOverlapPrompt } from './use-overlap-prompt';
import type { StatusChange } from './use-session-status';

/** Cancels those of `sessions` that are still scheduled, in one edit. */
export function useCancelSessions(): (sessions: readonly Session[], reason: string) => Promise<StatusChange> {
  const enqueueMutation = useEnqueueMutation();
  const enqueueWithOverlapPrompt = useOverlapPrompt();
  const { replicaStore } = useSyncEngine();

  return async (sessions, reason) => {
    const { replica } = replicaStore.getState();
    const scheduledSessions = sessions.filter(({ id }) => replica.findRow('sessions', id)?.status === 'scheduled');
    const sessionIds = scheduledSessions.map(({ id }) => id);
    const confirmedOverlapIds = listOverlappedIds(replica, scheduledSessions);
    await enqueueMutation(cancelSessionsMutation, { sessionIds, reason });
    return {
      message: `${formatCount(sessionIds.length, 'session')} cancelled`,
      undoChange: () => enqueueWithOverlapPrompt(reopenSessionsMutation, { sessionIds, confirmedOverlapIds }),
    };
  };
}
