import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import type { CameraPosition, VideoRecorder } from '../../../adapters/video/video-adapters';
import { Column, createThemedStyles, RADII, SPACING } from '../../../ui';
import { CameraErrorBanner, NoAudioBanner } from './camera-banners';
import { CameraControls } from './camera-controls';
import { RecordingTimer } from './recording-timer';
import { useRecording, type Recording } from './use-recording';

type ViewfinderProps = { studentId: string | null; hasMicrophone: boolean; onRecorded: (recording: Recording) => void };

type CameraSettings = { position: CameraPosition; isMuted: boolean; restartCount: number };

export function Viewfinder({ studentId, hasMicrophone, onRecorded }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { CameraView } = useAdapters();
  const [settings, setSettings] = useState<CameraSettings>({ position: 'back', isMuted: false, restartCount: 0 });
  const [recorder, setRecorder] = useState<VideoRecorder | null>(null);
  const [hasError, setHasError] = useState(false);
  const showError = (): void => setHasError(true);
  const { isRecording, startRecording, stopRecording } = useRecording({ studentId, onRecorded, onError: showError });
  const { position, isMuted, restartCount } = settings;
  const hasAudio = hasMicrophone && !isMuted;
  // Going back during a recording leads to its preview.
  usePreventRemove(isRecording, stopRecording);

  function handleCameraReady(readyRecorder: VideoRecorder): void {
    setHasError(false);
    setRecorder(readyRecorder);
  }

  function reconfigureCamera(changedSettings: Partial<CameraSettings>): void {
    setHasError(false);
    setRecorder(null);
    setSettings({ ...settings, ...changedSettings });
  }

  function toggleRecording(): void {
    setHasError(false);
    if (isRecording) stopRecording();
    else if (recorder) startRecording(recorder);
  }

  const restartCamera = (): void => reconfigureCamera({ restartCount: restartCount + 1 });
  const restartWithoutAudio = (): void => reconfigureCamera({ restartCount: restartCount + 1, isMuted: true });

  return (
    <>
      <Column justify={isRecording ? 'flex-start' : 'flex-end'} style={styles.frame}>
        <CameraView
          key={restartCount}
          position={position}
          hasAudio={hasAudio}
          onReady={handleCameraReady}
          onError={showError}
        />
        <Column gap="sm" style={styles.overlay}>
          {isRecording && <RecordingTimer />}
          {!hasAudio && !isRecording && <NoAudioBanner hasMicrophone={hasMicrophone} />}
          {hasError && !isRecording && (
            <CameraErrorBanner
              onRetry={restartCamera}
              onRetryWithoutAudio={hasAudio ? restartWithoutAudio : undefined}
            />
          )}
        </Column>
      </Column>
      <CameraControls
        isReady={recorder !== null}
        isRecording={isRecording}
        onShutterPress={toggleRecording}
        onSwitchCamera={() => reconfigureCamera({ position: position === 'back' ? 'front' : 'back' })}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.mediaBackground },
  overlay: { padding: SPACING.md, pointerEvents: 'box-none' },
}));
