import { buildSeriesUpdate, formatCount, type Session, type UpdateSessionInput } from '@tutor/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, Sheet } from '../../ui';
import { useDisplay, useRejectedInput, useSyncEngine } from '../../workspace';
import { updateSessionMutation } from '../sessions/mutations';
import { useOverlapPrompt } from '../sessions/use-overlap-prompt';
import { updateSeriesMutation } from './mutations';
import { listFollowingSessions } from './selectors';
import { SERIES_SCOPE_LABELS, type SeriesScope } from './series-text';
import { usePrompt } from './use-prompt';

type ScopedUpdate = {
  /** Resolves to false when the user dismisses a prompt. */
  updateSession: (input: UpdateSessionInput) => Promise<boolean>;
  scopeSheet: ReactElement | null;
};

/** Saves an edit of `session`. In a series it first asks whether the following sessions change too. */
export function useScopedUpdate(session: Session): ScopedUpdate {
  const { replicaStore } = useSyncEngine();
  const { timeZone } = useDisplay();
  const enqueueWithOverlapPrompt = useOverlapPrompt();
  const isRejectedSessionEdit = useRejectedInput(updateSessionMutation) !== undefined;
  const isRejectedSeriesEdit = useRejectedInput(updateSeriesMutation) !== undefined;
  const [scopePrompt, requestScope] = usePrompt<{ sessionCount: number }, SeriesScope>();

  async function chooseScope(input: UpdateSessionInput, sessionCount: number): Promise<SeriesScope | null> {
    // A correction keeps the scope of the rejected edit, which it replaces.
    if (isRejectedSeriesEdit) return 'following';
    const hasChanges = Object.keys(input).length > 0;
    if (isRejectedSessionEdit || !hasChanges || session.status !== 'scheduled' || sessionCount === 1) return 'single';
    return requestScope({ sessionCount });
  }

  async function updateSession(input: UpdateSessionInput): Promise<boolean> {
    const { id, seriesId } = session;
    const followingSessions = listFollowingSessions(replicaStore.getState().replica, session);
    const seriesInput = buildSeriesUpdate({ session, followingSessions, input, timeZone });
    const scope = await chooseScope(input, seriesInput.occurrences.length);
    if (!scope) return false;
    if (scope === 'single' || !seriesId) return enqueueWithOverlapPrompt(updateSessionMutation, { ...input, id });
    return enqueueWithOverlapPrompt(updateSeriesMutation, { ...seriesInput, seriesId, sessionId: id });
  }

  const scopeSheet = scopePrompt && (
    <Sheet title="Save the change for" onClose={() => scopePrompt.closePrompt(null)}>
      <RowGroup>
        <ListRow
          icon={Calendar}
          title={SERIES_SCOPE_LABELS.single}
          subtitle="The rest of the series stays as it is"
          onPress={() => scopePrompt.closePrompt('single')}
        />
        <ListRow
          icon={Repeat}
          title={SERIES_SCOPE_LABELS.following}
          subtitle={`Changes ${formatCount(scopePrompt.request.sessionCount, 'session')}`}
          onPress={() => scopePrompt.closePrompt('following')}
        />
      </RowGroup>
    </Sheet>
  );
  return { updateSession, scopeSheet };
}
