import { formatCount, type DisplayContext, type OverlapConfirmation } from '@tutor/domain';
import { hasErrorCode } from '../../api/errors';
import type { MutationDefinition } from '../../sync/mutation';
import type { Replica } from '../../sync/replica';
import { useOverlays, type ConfirmationRequest } from '../../ui';
import { useDisplay, useEnqueueMutation, useSyncEngine } from '../../workspace';
import { sortSessions } from './selectors';
import { formatSessionTiming } from './session-text';

const MAX_LISTED_SESSION_COUNT = 5;

/** Resolves to false when the user declines an overlap. Nothing is saved then. */
type EnqueueWithOverlapPrompt = <Input extends OverlapConfirmation>(
  definition: MutationDefinition<Input>,
  input: NoInfer<Input>,
) => Promise<boolean>;

/** Saves an edit that can make sessions overlap, and asks first when it does. */
export function useOverlapPrompt(): EnqueueWithOverlapPrompt {
  const enqueueMutation = useEnqueueMutation();
  const { replicaStore } = useSyncEngine();
  const { requestConfirmation } = useOverlays();
  const display = useDisplay();

  return async function enqueueWithOverlapPrompt(definition, input): Promise<boolean> {
    try {
      await enqueueMutation(definition, input);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'session_overlap')) throw error;
      const sessionIds = error.details.sessionIds as string[];
      const prompt = buildOverlapPrompt(replicaStore.getState().replica, sessionIds, display);
      if (!(await requestConfirmation(prompt))) return false;
      return enqueueWithOverlapPrompt(definition, { ...input, confirmedOverlapIds: sessionIds });
    }
  };
}

function buildOverlapPrompt(
  replica: Replica,
  sessionIds: readonly string[],
  display: DisplayContext,
): ConfirmationRequest {
  const lines = sortSessions(sessionIds.map((id) => replica.getRow('sessions', id)))
    .slice(0, MAX_LISTED_SESSION_COUNT)
    .map(
      (session) => `${replica.getRow('students', session.studentId).name} · ${formatSessionTiming(session, display)}`,
    );
  const unlistedCount = sessionIds.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatCount(unlistedCount, 'more session')}`);
  return {
    title: sessionIds.length === 1 ? 'This overlaps another session' : `This overlaps ${sessionIds.length} sessions`,
    message: lines.join('\n'),
    confirmLabel: 'Book anyway',
    cancelLabel: 'Go back',
  };
}
