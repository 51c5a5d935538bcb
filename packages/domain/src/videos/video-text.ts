import { LIMITS } from '../limits';
import type { UploadFailureReason } from './video';

export const MAX_VIDEO_DURATION_TEXT = `${LIMITS.maxVideoDurationS / 60} minutes`;
export const MAX_VIDEO_SIZE_TEXT = `${LIMITS.maxVideoSizeBytes / 1_000_000} MB`;

/** Shown in the app and in the notification of a failed upload. */
export const UPLOAD_FAILURE_MESSAGES: Readonly<Record<UploadFailureReason, string>> = {
  too_long: `This video is longer than ${MAX_VIDEO_DURATION_TEXT}. Trim it and upload it again.`,
  too_large: `This video is larger than ${MAX_VIDEO_SIZE_TEXT}. Trim it and upload it again.`,
  no_video_track: 'This file has sound but no picture.',
  unreadable: "This file is damaged or isn't an MP4 or MOV video.",
  abandoned: 'The upload stopped before it finished.',
};

/** "0:07" or "10:00". A fraction of a second is dropped. */
export function formatVideoDuration(durationS: number): string {
  const wholeSeconds = Math.floor(durationS);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
