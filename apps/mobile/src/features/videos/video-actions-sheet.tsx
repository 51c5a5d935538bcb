import type { Message, Video } from '@tutor/domain';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup, Sheet, useOverlays } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { updateMessageMutation } from '../messages/mutations';
import { StudentPickerSheet } from '../students/student-picker-sheet';
import { updateVideoMutation } from './mutations';
import { useDeleteVideo } from './use-delete-video';

export function VideoActionsSheet({ video, onClose }: { video: Video; onClose: () => void }): ReactElement {
  const replica = useReplica();
  const enqueueMutation = useEnqueueMutation();
  const deleteVideo = useDeleteVideo();
  const { runAction, showSnackbar } = useOverlays();
  const [isPickingStudent, setIsPickingStudent] = useState(false);

  /** A move unlinks the video's messages, so they are linked again. */
  async function undoMove(messages: readonly Message[]): Promise<void> {
    await enqueueMutation(updateVideoMutation, { id: video.id, studentId: video.studentId });
    for (const { id } of messages) await enqueueMutation(updateMessageMutation, { id, videoId: video.id });
  }

  async function moveVideo(studentId: string): Promise<void> {
    if (studentId === video.studentId) return;
    const linkedMessages = replica.listRowsByField('messages', 'videoId', video.id);
    await enqueueMutation(updateVideoMutation, { id: video.id, studentId });
    const message = `Moved to ${replica.getRow('students', studentId).name}`;
    showSnackbar({ message, action: { label: 'Undo', onPress: () => undoMove(linkedMessages) } });
  }

  function requestDeletion(): void {
    onClose();
    runAction(() => deleteVideo(video));
  }

  if (isPickingStudent) {
    return (
      <StudentPickerSheet
        selectedId={video.studentId}
        onSelect={(studentId) => runAction(() => moveVideo(studentId))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Video of ${replica.getRow('students', video.studentId).name}`} onClose={onClose}>
      <RowGroup>
        <ListRow icon={UserRound} title="Move to another student" onPress={() => setIsPickingStudent(true)} />
        <ListRow icon={Trash} title="Delete video" color="error" trailing={null} onPress={requestDeletion} />
      </RowGroup>
    </Sheet>
  );
}
