import {
  getChangedFields,
  mergeSeriesInput,
  mergeSessionInput,
  type Instant,
  type Session,
  type SessionDetails,
} from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '../../../ui';
import { useRejectedInput, useSyncEngine } from '../../../workspace';
import { updateSeriesMutation } from '../../session-series/mutations';
import { useScopedUpdate } from '../../session-series/use-scoped-update';
import { updateSessionMutation } from '../mutations';
import { SessionForm } from './session-form';
import { getSessionValues } from './session-values';

export function EditSessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { replicaStore } = useSyncEngine();
  // Changes are measured against the row as it was when the form opened, so untouched fields are never sent.
  const [session] = useState(() => replicaStore.getState().replica.findRow('sessions', id));
  return session ? <SessionEditor session={session} /> : <NotFoundScreen subject="Session" />;
}

function SessionEditor({ session }: { session: Session }): ReactElement {
  const { updateSession, scopeSheet } = useScopedUpdate(session);
  const rejectedSessionEdit = useRejectedInput(updateSessionMutation);
  const rejectedSeriesEdit = useRejectedInput(updateSeriesMutation);
  const initialSession = rejectedSeriesEdit
    ? mergeSeriesInput(session, rejectedSeriesEdit)
    : mergeSessionInput(session, rejectedSessionEdit ?? {});

  async function saveEdit(details: SessionDetails): Promise<Instant | null> {
    const isSaved = await updateSession(getChangedFields(session, details));
    return isSaved ? details.startsAt : null;
  }

  return (
    <SessionForm
      title="Edit session"
      preset={getSessionValues(initialSession)}
      editedSession={session}
      onSubmit={saveEdit}
    >
      {scopeSheet}
    </SessionForm>
  );
}
