import { findVideoFileProblem, type VideoFileProblem, type VideoMetadata } from '@tutor/domain';
import { FilePathSource, Input, MP4, QTFF, type InputVideoTrack } from 'mediabunny';

const FRAME_RATE_SAMPLE_COUNT = 2_000;
const MAX_FRAME_SIZE = 16_384;
const MAX_FRAME_RATE = 1_000;
const MAX_MISSING_DURATION_S = 1;

export type Inspection = { metadata: VideoMetadata } | { problem: VideoFileProblem };

/** Reads only the container's index, never the whole file. Both phone platforms play MP4 and QuickTime. */
export async function inspectVideoFile(filePath: string): Promise<Inspection> {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
  try {
    return await inspectInput(input);
  } catch (error) {
    // A failed system call is a fault of the volume and says nothing about the file's content.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { problem: 'unreadable' };
  } finally {
    input.dispose();
  }
}

async function inspectInput(input: Input): Promise<Inspection> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return { problem: (await input.getPrimaryAudioTrack()) ? 'no_video_track' : 'unreadable' };
  if (await isTruncated(track)) return { problem: 'unreadable' };

  const { averagePacketRate } = await track.computePacketStats(FRAME_RATE_SAMPLE_COUNT);
  const metadata = {
    durationS: await input.computeDuration(),
    sizeBytes: await input.source.getSize(),
    frameRate: Number(averagePacketRate.toFixed(3)),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
  const problem = hasValidFrameFormat(metadata) ? findVideoFileProblem(metadata) : 'unreadable';
  return problem ? { problem } : { metadata };
}

function hasValidFrameFormat({ width, height, frameRate }: VideoMetadata): boolean {
  const hasValidSize = [width, height].every((size) => size > 0 && size <= MAX_FRAME_SIZE);
  return hasValidSize && frameRate > 0 && frameRate <= MAX_FRAME_RATE;
}

/** The header states the full duration, while `computeDuration` ends at the last frame that the file contains. */
async function isTruncated(track: InputVideoTrack): Promise<boolean> {
  const statedDurationS = (await track.getDurationFromMetadata()) ?? 0;
  return statedDurationS - (await track.computeDuration()) > MAX_MISSING_DURATION_S;
}
