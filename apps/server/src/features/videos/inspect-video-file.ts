import { findVideoFileProblem, type VideoFileProblem, type VideoMetadata } from '@tutor/domain';
import { EncodedPacketSink, FilePathSource, Input, MP4, QTFF } from 'mediabunny';

const FRAME_RATE_SAMPLE_COUNT = 2_000;
const MAX_FRAME_SIZE = 16_384;
const MAX_FRAME_RATE = 1_000;

export type Inspection = { metadata: VideoMetadata } | { problem: VideoFileProblem };

/** Reads only the container's index and the last frame. Both phone platforms play MP4 and QuickTime. */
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
  // The index of a truncated file still lists the frames that were cut off.
  if (!(await new EncodedPacketSink(track).getPacket(Infinity))) return { problem: 'unreadable' };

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
