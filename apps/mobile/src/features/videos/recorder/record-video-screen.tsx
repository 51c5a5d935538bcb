import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DarkThemeScope } from '../../../ui';
import { useLocalVideo } from '../video-services';
import { CameraScreen } from './camera-screen';
import { RecordingPreviewScreen } from './recording-preview-screen';
import type { Recording } from './use-recording';

/** `studentId` preselects the student. `recordingId` opens the preview of an unsaved recording. */
export function RecordVideoScreen(): ReactElement {
  const { studentId, recordingId } = useLocalSearchParams<{ studentId?: string; recordingId?: string }>();
  const unsavedRecording = useLocalVideo(recordingId);
  const [recording, setRecording] = useState<Recording | undefined>(unsavedRecording);
  return (
    <DarkThemeScope>
      {recording ? (
        <RecordingPreviewScreen recording={recording} onRetake={() => setRecording(undefined)} />
      ) : (
        <CameraScreen studentId={studentId} onRecorded={setRecording} />
      )}
    </DarkThemeScope>
  );
}
