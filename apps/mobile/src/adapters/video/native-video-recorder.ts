import type { CameraVideoOutput, RecordingFinishedReason } from 'react-native-vision-camera';
import { getFilePath } from './native-video-files';
import type { RecordingEndReason, VideoRecorder } from './video-adapters';

function getEndReason(reason: RecordingFinishedReason, stopSignal: AbortSignal): RecordingEndReason {
  if (reason === 'max-duration-reached') return 'duration_limit';
  if (reason === 'max-file-size-reached') return 'size_limit';
  // Android also reports `stopped` when the system takes the camera away.
  return stopSignal.aborted ? 'stopped' : 'interrupted';
}

/** `videoOutput` must already be attached to a running camera. */
export function createNativeVideoRecorder(videoOutput: CameraVideoOutput): VideoRecorder {
  return {
    async recordVideo({ fileName, maxDurationS, maxSizeBytes, stopSignal }) {
      // iOS defaults to HEVC, which not every device that opens the video can play. Android ignores the setting.
      await videoOutput.setOutputSettings({ codec: 'h264' });
      const recorder = await videoOutput.createRecorder({
        filePath: getFilePath(fileName),
        maxDuration: maxDurationS,
        maxFileSize: maxSizeBytes,
      });

      function stopRecording(): void {
        // This rejects only when the recording has already ended, which one of the callbacks below reports.
        recorder.stopRecording().catch(() => undefined);
      }

      return new Promise((resolve, reject) => {
        recorder
          .startRecording(
            (_filePath, reason) => resolve(getEndReason(reason, stopSignal)),
            () => resolve('interrupted'),
          )
          .then(() => {
            if (stopSignal.aborted) stopRecording();
            else stopSignal.addEventListener('abort', stopRecording);
          }, reject);
      });
    },
  };
}
