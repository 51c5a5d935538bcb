import { getChangedFields, type Session, type SessionRecordContent } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorLoadingScreen, NotFoundScreen, useOverlays } from '../../ui';
import { useEnqueueMutation, useIsReplicaComplete, useNewRowId, useRejectedInput, useReplica } from '../../workspace';
import { createRecordMutation, updateRecordMutation } from './mutations';
import { RecordForm } from './record-form';
import { useShareRecap } from './use-share-recap';

export function NewRecordScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const { showSnackbar } = useOverlays();
  const shareRecap = useShareRecap();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(createRecordMutation);
  const generatedId = useNewRowId();
  const id = rejectedInput?.id ?? generatedId;
  const session = useReplica().findRow('sessions', rejectedInput?.sessionId ?? sessionId);

  async function createRecord(recordedSession: Session, content: SessionRecordContent): Promise<void> {
    await enqueueMutation(createRecordMutation, { id, sessionId: recordedSession.id, ...content });
    const shareAction = { label: 'Share', onPress: () => shareRecap(recordedSession, content) };
    showSnackbar({ message: 'Record saved', action: content.private ? undefined : shareAction });
  }

  if (!session) return <NotFoundScreen subject="Session" />;
  return (
    <RecordForm
      title="Session record"
      session={session}
      draftId={rejectedInput?.id ?? session.id}
      initialContent={rejectedInput ?? {}}
      onSubmit={(content) => createRecord(session, content)}
    />
  );
}

export function EditRecordScreen(): ReactElement {
  return useIsReplicaComplete() ? <RecordEditor /> : <EditorLoadingScreen />;
}

function RecordEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const replica = useReplica();
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(updateRecordMutation);
  // Changes are measured against the row as it was when the form opened, so untouched fields are never sent.
  const [record] = useState(replica.findRow('sessionRecords', id));
  const session = replica.findRow('sessions', record?.sessionId);

  async function updateRecord(changedFields: Partial<SessionRecordContent>): Promise<void> {
    await enqueueMutation(updateRecordMutation, { id, ...changedFields });
    showSnackbar({ message: 'Record saved' });
  }

  if (!record || !session) return <NotFoundScreen subject="Record" />;
  return (
    <RecordForm
      title="Edit record"
      session={session}
      draftId={id}
      initialContent={{ ...record, ...rejectedInput }}
      onSubmit={(content) => updateRecord(getChangedFields(record, content))}
    />
  );
}
