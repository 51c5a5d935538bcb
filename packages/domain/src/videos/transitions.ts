import type { Message } from '../messages/message';
import { deleteRow, insertRow, updateRow, updateRowAsSideEffect, type RowChange } from '../sync';
import {
  getVideoStorageKey,
  type CreateVideoInput,
  type UpdateVideoInput,
  type UploadFailureReason,
  type Video,
  type VideoMetadata,
} from './video';

type CreateVideoParameters = { input: CreateVideoInput; professionalId: string };

export function createVideo({ input, professionalId }: CreateVideoParameters): RowChange[] {
  return insertRow('videos', {
    id: input.id,
    studentId: input.studentId,
    storageKey: getVideoStorageKey(professionalId, input.id),
    durationS: Math.ceil(input.durationS),
    sizeBytes: input.sizeBytes,
    uploadStatus: 'uploading',
    failureReason: null,
    frameRate: null,
    width: null,
    height: null,
    hasThumbnail: false,
    recordedAt: input.recordedAt,
  });
}

type UpdateVideoParameters = { video: Video; input: UpdateVideoInput; messages: readonly Message[] };

/** A message links only to a video of its own student, so changing the student unlinks `messages`. */
export function updateVideo({ video, input, messages }: UpdateVideoParameters): RowChange[] {
  if (input.studentId === video.studentId) return [];
  return [...unlinkMessages(messages), ...updateRow('videos', video, input)];
}

type DeleteVideoParameters = {
  video: Video;
  annotations: readonly { id: string }[];
  analyses: readonly { id: string }[];
  messages: readonly Message[];
};

/** The rows that reference the video change first, as the foreign keys require. */
export function deleteVideo({ video, annotations, analyses, messages }: DeleteVideoParameters): RowChange[] {
  return [
    ...unlinkMessages(messages),
    ...annotations.flatMap(({ id }) => deleteRow('annotations', id)),
    ...analyses.flatMap(({ id }) => deleteRow('analyses', id)),
    ...deleteRow('videos', video.id),
  ];
}

function unlinkMessages(messages: readonly Message[]): RowChange[] {
  return messages.flatMap((message) => updateRowAsSideEffect('messages', message, { videoId: null }));
}

export function markVideoUploading(video: Video): RowChange[] {
  return updateRowAsSideEffect('videos', video, { uploadStatus: 'uploading', failureReason: null });
}

/** `metadata` is read from the stored file and replaces what the phone declared. */
export function markVideoReady(video: Video, metadata: VideoMetadata): RowChange[] {
  const durationS = Math.ceil(metadata.durationS);
  return updateRowAsSideEffect('videos', video, { ...metadata, durationS, uploadStatus: 'ready' });
}

export function markVideoFailed(video: Video, failureReason: UploadFailureReason): RowChange[] {
  return updateRowAsSideEffect('videos', video, { uploadStatus: 'failed', failureReason });
}

export function markThumbnailStored(video: Video): RowChange[] {
  return updateRowAsSideEffect('videos', video, { hasThumbnail: true });
}
