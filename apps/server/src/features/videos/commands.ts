import * as domain from '@tutor/domain';
import { getRow, listRowsByField } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { enqueueJob } from '../../jobs/job';
import { createNotification } from '../notifications/create-notification';
import { deleteUpload, saveUpload } from './repository';

export const DELETE_VIDEO_FILES_JOB = 'delete-video-files';

export async function createVideo(transaction: WriteTransaction, input: domain.CreateVideoInput): Promise<void> {
  await saveChanges(transaction, domain.createVideo({ input, professionalId: transaction.professionalId }));
}

export async function updateVideo(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateVideoInput,
): Promise<void> {
  const video = await getRow(transaction, 'videos', id);
  const messages = await listRowsByField(transaction, 'messages', 'videoId', id);
  await saveChanges(transaction, domain.updateVideo({ video, input, messages }));
}

export async function deleteVideo(transaction: WriteTransaction, id: string): Promise<void> {
  const { database, professionalId } = transaction;
  const changes = domain.deleteVideo({
    video: await getRow(transaction, 'videos', id),
    annotations: await listRowsByField(transaction, 'annotations', 'videoId', id),
    analyses: await listRowsByField(transaction, 'analyses', 'videoId', id),
    messages: await listRowsByField(transaction, 'messages', 'videoId', id),
  });
  await saveChanges(transaction, changes);
  await enqueueJob(database, DELETE_VIDEO_FILES_JOB, { professionalId, videoId: id });
}

export async function markThumbnailStored(transaction: WriteTransaction, id: string): Promise<void> {
  await saveChanges(transaction, domain.markThumbnailStored(await getRow(transaction, 'videos', id)));
}

export async function markVideoUploading(transaction: WriteTransaction, id: string): Promise<void> {
  const { database, professionalId, now } = transaction;
  await saveChanges(transaction, domain.markVideoUploading(await getRow(transaction, 'videos', id)));
  await saveUpload(database, { professionalId, videoId: id }, now);
}

export async function markVideoReady(
  transaction: WriteTransaction,
  id: string,
  metadata: domain.VideoMetadata,
): Promise<void> {
  await saveChanges(transaction, domain.markVideoReady(await getRow(transaction, 'videos', id), metadata));
  await closeUpload(transaction, id);
}

export async function markVideoFailed(
  transaction: WriteTransaction,
  id: string,
  reason: domain.UploadFailureReason,
): Promise<void> {
  await saveChanges(transaction, domain.markVideoFailed(await getRow(transaction, 'videos', id), reason));
  await closeUpload(transaction, id);
}

/** Stops tracking the upload and notifies the professional of its result. */
async function closeUpload(transaction: WriteTransaction, videoId: string): Promise<void> {
  const { database, professionalId } = transaction;
  const { studentId, durationS, failureReason } = await getRow(transaction, 'videos', videoId);
  const student = await getRow(transaction, 'students', studentId);
  const detail = failureReason ? domain.UPLOAD_FAILURE_MESSAGES[failureReason] : domain.formatVideoDuration(durationS);
  await deleteUpload(database, { professionalId, videoId });
  await createNotification(transaction, {
    kind: 'upload',
    title: failureReason ? 'Upload failed' : 'Video ready',
    body: `${student.name} · ${detail}`,
    targetType: 'video',
    targetId: videoId,
  });
}
