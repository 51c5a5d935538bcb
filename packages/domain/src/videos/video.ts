import type { Instant } from '../time';

export type UploadStatus = 'uploading' | 'ready' | 'failed';

export type VideoFileProblem = 'too_long' | 'too_large' | 'no_video_track' | 'unreadable';
export type UploadFailureReason = VideoFileProblem | 'abandoned';

export type Video = {
  id: string;
  studentId: string;
  storageKey: string;
  durationS: number;
  sizeBytes: number;
  uploadStatus: UploadStatus;
  /** Set exactly while `uploadStatus` is `failed`. */
  failureReason: UploadFailureReason | null;
  /** Frames per second. The server reads it from the file, so it is null until the video is ready. */
  frameRate: number | null;
  /** The displayed size in pixels, after rotation. Null until the video is ready. */
  width: number | null;
  height: number | null;
  hasThumbnail: boolean;
  recordedAt: Instant;
};

export type VideoMeasurements = Pick<Video, 'durationS' | 'sizeBytes'>;
export type VideoMetadata = VideoMeasurements & { frameRate: number; width: number; height: number };

export type CreateVideoInput = VideoMeasurements & Pick<Video, 'id' | 'studentId' | 'recordedAt'>;
export type UpdateVideoInput = Pick<Video, 'studentId'>;

export function getVideoStorageKey(professionalId: string, videoId: string): string {
  return `pro/${professionalId}/videos/${videoId}.mp4`;
}

export function getThumbnailStorageKey(professionalId: string, videoId: string): string {
  return `pro/${professionalId}/thumbnails/${videoId}.jpg`;
}
