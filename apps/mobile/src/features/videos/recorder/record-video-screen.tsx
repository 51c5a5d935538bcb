import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DarkThemeScope } from '../../../ui';
import { useLocalVideo } from '../video-services';
import { CameraScreen } from './camera-screen';
import { RecordingPreviewScreen } from './recording-preview-screen';
import type { Recording } from './use-recording';

/** `studentId` preselects the student. `recordingId` opens the preview of an unsaved recording. */
export function RecordVideoScreen(): ReactElement {
  const params = useLocalSearchParams<{ studentId?: string; recordingId?: string }>();
  const unsavedRecording = useLocalVideo(params.recordingId);
  const [recording, setRecording] = useState<Recording | undefined>(unsavedRecording);
  const [studentId, setStudentId] = useState(unsavedRecording?.studentId ?? params.studentId);
  return (
    <DarkThemeScope>
      {recording ? (
        <RecordingPreviewScreen
          recording={recording}
          studentId={studentId}
          onStudentChange={setStudentId}
          onRetake={() => setRecording(undefined)}
        />
      ) : (
        <CameraScreen studentId={studentId} onRecorded={setRecording} />
      )}
    </DarkThemeScope>
  );
}
