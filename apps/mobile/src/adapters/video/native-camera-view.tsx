import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useVideoOutput,
  type Constraint,
  type InterruptionReason,
} from 'react-native-vision-camera';
import { createNativeVideoRecorder } from './native-video-recorder';
import type { CameraViewProps } from './video-adapters';

/** Ten minutes fit 500 MB only below 6.6 Mbit/s. */
const BITS_PER_SECOND = 6_000_000;
/** At that bit rate, slow motion gains more from 60 frames per second than from 1080 lines. */
const CONSTRAINTS: Constraint[] = [{ fps: 60 }];

export function NativeCameraView({ position, hasAudio, onReady, onError }: CameraViewProps): ReactElement {
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: BITS_PER_SECOND,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });
  // A screen lock would end the recording.
  useKeepAwake();

  function handleReady(): void {
    onReady(createNativeVideoRecorder(videoOutput));
  }

  /** A camera or microphone that another app holds is an interruption, which `onError` does not report. */
  function handleInterruption(reason: InterruptionReason): void {
    if (reason !== 'video-device-not-available-in-background') onError();
  }

  return (
    <Camera
      isActive
      device={position}
      outputs={[videoOutput]}
      constraints={CONSTRAINTS}
      // A mirrored front camera would show a right-handed player as left-handed.
      mirrorMode="off"
      resizeMode="cover"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={handleReady}
      onInterruptionStarted={handleInterruption}
      onInterruptionEnded={handleReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
