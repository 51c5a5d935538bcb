import { formatVideoDuration } from '@tutor/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactElement } from 'react';
import type { VideoClip } from '../../../adapters/video/video-adapters';
import { useDiscardPrompt } from '../../../forms/use-discard-prompt';
import {
  Button,
  closeScreen,
  EmptyState,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  useOverlays,
  ValueRow,
  type ConfirmationRequest,
} from '../../../ui';
import { useReplica } from '../../../workspace';
import { StudentPickerSheet } from '../../students/student-picker-sheet';
import { useSaveVideo } from '../use-save-video';
import { useVideoServices } from '../video-services';
import { RecordingPlayer } from './recording-player';
import { useRecordedClip } from './use-recorded-clip';
import type { Recording } from './use-recording';

const DISCARD_RECORDING_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard this recording?',
  message: "It hasn't been saved and will be deleted from your phone.",
  confirmLabel: 'Discard recording',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

type RecordingPreviewScreenProps = {
  recording: Recording;
  studentId?: string;
  onStudentChange: (studentId: string) => void;
  onRetake: () => void;
};

export function RecordingPreviewScreen(props: RecordingPreviewScreenProps): ReactElement {
  const { recording, onStudentChange, onRetake } = props;
  const { id, recordedAt, endReason } = recording;
  const { localVideos } = useVideoServices();
  const { requestConfirmation, runAction } = useOverlays();
  const saveVideo = useSaveVideo();
  const { clip, isUnplayable, reloadClip } = useRecordedClip(id);
  const [pickerPurpose, setPickerPurpose] = useState<'change' | 'save' | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const student = useReplica().findRow('students', props.studentId);

  function discardRecording(onDiscarded: () => void): void {
    if (isSaving) return;
    runAction(async () => {
      if (!(await requestConfirmation(DISCARD_RECORDING_CONFIRMATION))) return;
      await localVideos.deleteVideo(id);
      onDiscarded();
    });
  }

  async function saveRecording(recordedClip: VideoClip, studentId: string): Promise<void> {
    setIsSaving(true);
    await saveVideo({ id, recordedAt, studentId, clip: recordedClip }).finally(() => setIsSaving(false));
    setIsSaved(true);
  }

  function requestSave(studentId = student?.id): void {
    if (!studentId) setPickerPurpose('save');
    else if (clip) runAction(() => saveRecording(clip, studentId));
  }

  function selectStudent(studentId: string): void {
    onStudentChange(studentId);
    if (pickerPurpose === 'save') requestSave(studentId);
  }

  useDiscardPrompt(!isSaved, discardRecording);
  // Navigating from an effect lets the discard prompt switch off first.
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  const title = clip ? `Preview · ${formatVideoDuration(Math.ceil(clip.durationS))}` : 'Preview';
  const header = <ScreenHeader leading="close" title={title} />;
  const retakeRecording = (): void => discardRecording(onRetake);

  if (isUnplayable) {
    const message = 'It may have been cut off before your phone could finish writing it.';
    return (
      <Screen header={header}>
        <EmptyState icon={VideoOff} tone="error" title="This recording won't play" message={message}>
          <Button compact label="Try again" onPress={reloadClip} />
          <Button compact variant="neutral" icon={RotateCcw} label="Retake" onPress={retakeRecording} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <RowGroup>
        <ValueRow
          icon={UserRound}
          label="Student"
          value={student?.name ?? 'Choose'}
          onPress={() => setPickerPurpose('change')}
        />
      </RowGroup>
      <Row align="stretch">
        <Button grow variant="neutral" icon={RotateCcw} label="Retake" onPress={retakeRecording} />
        <Button grow label="Save video" disabled={!clip} loading={isSaving} onPress={requestSave} />
      </Row>
    </>
  );
  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <RecordingPlayer uri={clip?.uri} endReason={endReason} />
      {pickerPurpose && (
        <StudentPickerSheet selectedId={student?.id} onSelect={selectStudent} onClose={() => setPickerPurpose(null)} />
      )}
    </Screen>
  );
}
