import { LIMITS } from '../limits';
import type { VideoFileProblem, VideoMeasurements } from './video';

/** A recorder that stops at the limit writes a few frames past it. */
const DURATION_TOLERANCE_S = 1;

export const MAX_ACCEPTED_VIDEO_DURATION_S = LIMITS.maxVideoDurationS + DURATION_TOLERANCE_S;

export function findVideoFileProblem({ durationS, sizeBytes }: VideoMeasurements): VideoFileProblem | null {
  if (durationS > MAX_ACCEPTED_VIDEO_DURATION_S) return 'too_long';
  if (sizeBytes > LIMITS.maxVideoSizeBytes) return 'too_large';
  return durationS > 0 && sizeBytes > 0 ? null : 'unreadable';
}
