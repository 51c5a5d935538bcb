import { findVideoFileProblem } from '@tutor/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import type { VideoAdapters, VideoClip } from '../../../adapters/video/video-adapters';
import { getVideoFileName } from '../local-videos';

type RecordedClip = { clip: VideoClip | null; isUnplayable: boolean; reloadClip(): void };

async function measureRecording({ videoDecoder, videoFiles }: VideoAdapters, recordingId: string): Promise<VideoClip> {
  const fileName = getVideoFileName(recordingId);
  const uri = await videoFiles.getFileUri(fileName);
  const clip = {
    uri,
    durationS: await videoDecoder.readDurationS(uri),
    sizeBytes: await videoFiles.getFileSizeBytes(fileName),
  };
  const problem = findVideoFileProblem(clip);
  if (problem) throw new Error(`${fileName} was refused as ${problem}`);
  return clip;
}

/** Measures the file itself, because an interrupted recorder reports no duration. */
export function useRecordedClip(recordingId: string): RecordedClip {
  const adapters = useAdapters();
  const [clip, setClip] = useState<VideoClip | null>(null);
  const [isUnplayable, setIsUnplayable] = useState(false);
  useEffect(() => {
    if (!isUnplayable) measureRecording(adapters, recordingId).then(setClip, () => setIsUnplayable(true));
  }, [adapters, recordingId, isUnplayable]);
  return { clip, isUnplayable, reloadClip: () => setIsUnplayable(false) };
}
