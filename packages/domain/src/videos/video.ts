import type { Instant } from '../time';

export type UploadStatus = 'uploading' | 'ready' | 'failed';

export type Video = {
  id: string;
  studentId: string;
  storageKey: string;
  durationS: number;
  sizeBytes: number;
  uploadStatus: UploadStatus;
  /** Frames per second. The server reads it from the file, so it is null until the video is ready. */
  frameRate: number | null;
  recordedAt: Instant;
};
