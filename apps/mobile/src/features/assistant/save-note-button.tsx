import type { AssistantTurn } from '@tutor/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Button, useOverlays } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { createMessageMutation, deleteMessageMutation } from '../messages/mutations';
import { StudentPickerSheet } from '../students/student-picker-sheet';
import { findContextRows } from './selectors';

/** The note takes the turn's id, so an answer is saved at most once and shows as saved on every device. */
export function SaveNoteButton({ turn }: { turn: AssistantTurn }): ReactElement {
  const replica = useReplica();
  const enqueueMutation = useEnqueueMutation();
  const { runAction, showSnackbar } = useOverlays();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const contextRows = findContextRows(replica, turn);
  const note = replica.findRow('messages', turn.id);

  function saveNote(studentId: string): void {
    const { id, content: body } = turn;
    runAction(async () => {
      await enqueueMutation(createMessageMutation, {
        id,
        studentId,
        kind: 'note',
        body,
        sessionId: contextRows?.session?.id,
      });
      showSnackbar({
        message: 'Saved to the thread',
        action: { label: 'Undo', onPress: () => enqueueMutation(deleteMessageMutation, { id }) },
      });
    });
  }

  if (note) {
    return (
      <Button
        compact
        variant="tonal"
        icon={Check}
        label="Saved"
        accessibilityLabel="Saved, open the thread"
        onPress={() => router.push(`/students/${note.studentId}?tab=thread`)}
      />
    );
  }
  return (
    <>
      <Button
        compact
        variant="neutral"
        label="Save as note"
        onPress={() => (contextRows ? saveNote(contextRows.student.id) : setIsPickerOpen(true))}
      />
      {isPickerOpen && <StudentPickerSheet onSelect={saveNote} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
