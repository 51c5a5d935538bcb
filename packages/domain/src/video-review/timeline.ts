import { formatVideoDuration } from '../videos/video-text';
import { clampNumber } from './frame-geometry';

export type Timeline = { durationS: number; frameRate: number };

/** Returns the start of the frame nearest to `positionS`, from the first frame to the last. */
export function snapToFrame(positionS: number, { durationS, frameRate }: Timeline): number {
  const lastFrameIndex = Math.round(durationS * frameRate) - 1;
  return clampNumber(Math.round(positionS * frameRate), 0, lastFrameIndex) / frameRate;
}

/** A negative `frameCount` moves backward. */
export function addFrames(positionS: number, frameCount: number, timeline: Timeline): number {
  return snapToFrame(positionS + frameCount / timeline.frameRate, timeline);
}

/**
 * Returns the timeline on which every clip is at its own `positionS` at the same instant, `alignedAtS`. It covers the
 * range in which all of the clips have frames, at the highest of their frame rates.
 */
export function alignTimelines(
  clips: readonly (Timeline & { positionS: number })[],
): Timeline & { alignedAtS: number } {
  const alignedAtS = Math.min(...clips.map((clip) => clip.positionS));
  const remainingS = Math.min(...clips.map((clip) => clip.durationS - clip.positionS));
  const frameRate = Math.max(...clips.map((clip) => clip.frameRate));
  return { alignedAtS, durationS: alignedAtS + remainingS, frameRate };
}

/** "0:12.43". Hundredths distinguish consecutive frames at up to 100 frames per second. */
export function formatPrecisePosition(positionS: number): string {
  const centisecondCount = Math.round(positionS * 100);
  return `${formatVideoDuration(centisecondCount / 100)}.${String(centisecondCount % 100).padStart(2, '0')}`;
}
