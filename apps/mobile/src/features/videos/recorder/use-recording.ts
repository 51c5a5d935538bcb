import { LIMITS } from '@tutor/domain';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import type { RecordingEndReason, VideoRecorder } from '../../../adapters/video/video-adapters';
import { getVideoFileName, type LocalVideo } from '../local-videos';
import { useVideoServices } from '../video-services';

/** A recorder writes its buffered frames and the file's index after it reaches its size limit. */
const SIZE_MARGIN_BYTES = 5_000_000;

export type Recording = Omit<LocalVideo, 'uploadState'> & { endReason?: RecordingEndReason };

type RecordingOptions = { studentId: string | null; onRecorded: (recording: Recording) => void; onError: () => void };

type RecordingControls = { isRecording: boolean; startRecording(recorder: VideoRecorder): void; stopRecording(): void };

/** Records directly into the phone's video directory, so the written frames persist after an error or a crash. */
export function useRecording({ studentId, onRecorded, onError }: RecordingOptions): RecordingControls {
  const { clock, device, videoFiles } = useAdapters();
  const { localVideos } = useVideoServices();
  const [isRecording, setIsRecording] = useState(false);
  const stopControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => stopControllerRef.current?.abort(), []);

  async function recordVideo(recorder: VideoRecorder, stopSignal: AbortSignal): Promise<Recording> {
    const recording = { id: device.generateId(), studentId, recordedAt: clock.getNow() };
    const fileName = getVideoFileName(recording.id);
    const limits = {
      maxDurationS: LIMITS.maxVideoDurationS,
      maxSizeBytes: LIMITS.maxVideoSizeBytes - SIZE_MARGIN_BYTES,
    };
    await localVideos.addVideo(recording);
    const endReason = await recorder.recordVideo({ ...limits, fileName, stopSignal }).catch(() => null);
    if (endReason && (await videoFiles.getFileSizeBytes(fileName)) > 0) return { ...recording, endReason };

    await localVideos.deleteVideo(recording.id);
    throw new Error(`The recorder wrote no frame to ${fileName}`);
  }

  function resetRecording(): void {
    stopControllerRef.current = null;
    setIsRecording(false);
  }

  return {
    isRecording,
    startRecording(recorder) {
      // A second tap can precede the render in which `isRecording` is true.
      if (stopControllerRef.current) return;
      stopControllerRef.current = new AbortController();
      setIsRecording(true);
      recordVideo(recorder, stopControllerRef.current.signal).finally(resetRecording).then(onRecorded, onError);
    },
    stopRecording: () => stopControllerRef.current?.abort(),
  };
}
