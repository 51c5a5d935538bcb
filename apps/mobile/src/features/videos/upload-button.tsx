import {
  findVideoFileProblem,
  MAX_VIDEO_DURATION_TEXT,
  MAX_VIDEO_SIZE_TEXT,
  UPLOAD_FAILURE_MESSAGES,
  type VideoFileProblem,
} from '@tutor/domain';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import VideoIcon from 'lucide-react-native/icons/video';
import { useEffect, useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { VideoClip } from '../../adapters/video/video-adapters';
import { ActionSheet, Button, PermissionDeniedState, Sheet, Text, useOverlays } from '../../ui';
import { useIsOnline } from '../../workspace';
import { StudentPickerSheet } from '../students/student-picker-sheet';
import { useSaveVideo } from './use-save-video';
import { openRecorder } from './video-navigation';

export const OFFLINE_UPLOAD_MESSAGE = 'Uploads need a connection. You can still record.';

type Step =
  | { name: 'idle' | 'source' | 'busy' | 'denied' }
  | { name: 'refused'; clip: VideoClip; problem: VideoFileProblem }
  | { name: 'student' | 'dismissed'; clip: VideoClip };

type UploadButtonProps = { studentId?: string; grow?: boolean };

/** Leads from the choice of a clip to its student, which it asks for unless `studentId` is given. */
export function UploadButton({ studentId, grow }: UploadButtonProps): ReactElement {
  const { clock, device, videoPicker } = useAdapters();
  const { runAction } = useOverlays();
  const isOnline = useIsOnline();
  const saveVideo = useSaveVideo();
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const resetStep = (): void => setStep({ name: 'idle' });

  // Choosing a student also closes the picker, but `busy` then replaces `dismissed` before the next render.
  useEffect(() => {
    if (step.name === 'refused' || step.name === 'dismissed') runAction(() => videoPicker.discardClip(step.clip));
  }, [runAction, step, videoPicker]);

  function saveClip(clip: VideoClip, selectedStudentId: string): void {
    const video = { id: device.generateId(), studentId: selectedStudentId, recordedAt: clock.getNow(), clip };
    setStep({ name: 'busy' });
    runAction(() => saveVideo(video).finally(resetStep));
  }

  async function pickClip(): Promise<void> {
    setStep({ name: 'busy' });
    const result = await videoPicker.pickVideo().finally(resetStep);
    if (result === 'cancelled') return;
    if (result === 'denied') return setStep({ name: 'denied' });
    const problem = findVideoFileProblem(result);
    if (problem) setStep({ name: 'refused', clip: result, problem });
    else if (studentId) saveClip(result, studentId);
    else setStep({ name: 'student', clip: result });
  }

  const limitsText = `Up to ${MAX_VIDEO_DURATION_TEXT} and ${MAX_VIDEO_SIZE_TEXT}`;
  const sources = [
    { label: 'Choose from gallery', description: limitsText, icon: Images, onPress: pickClip },
    {
      label: 'Record with camera',
      description: 'Also works offline',
      icon: VideoIcon,
      onPress: () => openRecorder(studentId),
    },
  ];

  return (
    <>
      <Button
        compact
        grow={grow}
        variant="tonal"
        icon={Upload}
        label="Upload"
        disabled={!isOnline}
        loading={step.name === 'busy'}
        onPress={() => setStep({ name: 'source' })}
      />
      {step.name === 'source' && <ActionSheet title="Upload a video" actions={sources} onClose={resetStep} />}
      {step.name === 'student' && (
        <StudentPickerSheet
          onSelect={(selectedId) => saveClip(step.clip, selectedId)}
          onClose={() => setStep({ name: 'dismissed', clip: step.clip })}
        />
      )}
      {step.name === 'refused' && (
        <Sheet title="Can't upload this video" onClose={resetStep}>
          <Text color="onSurfaceVariant">{UPLOAD_FAILURE_MESSAGES[step.problem]}</Text>
          <Button label="Choose another video" onPress={() => runAction(pickClip)} />
        </Sheet>
      )}
      {step.name === 'denied' && (
        <Sheet title="Upload a video" onClose={resetStep}>
          <PermissionDeniedState
            icon={ImageOff}
            title="Photo access is off"
            message="Allow access to your photos in Settings to upload a video from your gallery."
          />
        </Sheet>
      )}
    </>
  );
}
