import { getChangedFields } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorLoadingScreen, NotFoundScreen } from '../../ui';
import { useEnqueueMutation, useIsReplicaComplete, useNewRowId, useRejectedInput, useReplica } from '../../workspace';
import { MessageForm } from './message-form';
import { createMessageMutation, updateMessageMutation } from './mutations';

type NewMessageParams = { studentId?: string; sessionId?: string; videoId?: string };

export function NewMessageScreen(): ReactElement {
  const { studentId, sessionId, videoId } = useLocalSearchParams<NewMessageParams>();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(createMessageMutation);
  const generatedId = useNewRowId();
  const id = rejectedInput?.id ?? generatedId;
  const student = useReplica().findRow('students', rejectedInput?.studentId ?? studentId);

  if (!student) return <NotFoundScreen subject="Student" />;
  return (
    <MessageForm
      title="Add to thread"
      student={student}
      initialContent={rejectedInput ?? { sessionId, videoId }}
      onSubmit={(content) => enqueueMutation(createMessageMutation, { id, studentId: student.id, ...content })}
    />
  );
}

export function EditMessageScreen(): ReactElement {
  return useIsReplicaComplete() ? <MessageEditor /> : <EditorLoadingScreen />;
}

function MessageEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const replica = useReplica();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(updateMessageMutation);
  // Changes are measured against the row as it was when the form opened, so untouched fields are never sent.
  const [message] = useState(replica.findRow('messages', id));

  if (!message) return <NotFoundScreen subject="Message" />;
  return (
    <MessageForm
      title="Edit message"
      student={replica.getRow('students', message.studentId)}
      initialContent={{ ...message, ...rejectedInput }}
      onSubmit={(content) => enqueueMutation(updateMessageMutation, { id, ...getChangedFields(message, content) })}
    />
  );
}
