import { getChangedFields } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '../../ui';
import { useEnqueueMutation, useNewRowId, useRejectedInput, useReplica } from '../../workspace';
import { createStudentMutation, updateStudentMutation } from './mutations';
import { StudentForm } from './student-form';

/** `newId` lets the screen that opened this one select the student afterwards. The other parameters prefill fields. */
type NewStudentParams = { newId?: string; name?: string; email?: string; phone?: string };

export function NewStudentScreen(): ReactElement {
  const { newId, name, email, phone } = useLocalSearchParams<NewStudentParams>();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(createStudentMutation);
  const generatedId = useNewRowId();
  const id = rejectedInput?.id ?? newId ?? generatedId;
  return (
    <StudentForm
      title="New student"
      initialProfile={rejectedInput ?? { name, email, phone }}
      onSubmit={(profile) => enqueueMutation(createStudentMutation, { id, ...profile })}
    />
  );
}

export function EditStudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(updateStudentMutation);
  // Changes are measured against the row as it was when the form opened, so untouched fields are never sent.
  const [student] = useState(useReplica().findRow('students', id));

  if (!student) return <NotFoundScreen subject="Student" />;
  return (
    <StudentForm
      title="Edit student"
      initialProfile={{ ...student, ...rejectedInput }}
      onSubmit={(profile) => enqueueMutation(updateStudentMutation, { id, ...getChangedFields(student, profile) })}
    />
  );
}
