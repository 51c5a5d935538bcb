import { findVideoFileProblem, type VideoFileProblem, type VideoMetadata } from '@tutor/domain';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';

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

  const { averagePacketRate } = await track.computePacketStats();
  const metadata = {
    durationS: await input.computeDuration(),
    sizeBytes: await input.source.getSize(),
    frameRate: Number(averagePacketRate.toFixed(3)),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
  const problem = findVideoFileProblem(metadata);
  return problem ? { problem } : { metadata };
}
