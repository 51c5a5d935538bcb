import fs from 'node:fs/promises';
import { addMinutes, type Instant, type UploadFailureReason } from '@tutor/domain';
import { runWriteTransaction } from '../../database/write-transaction';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { markVideoFailed, markVideoReady, markVideoUploading } from './commands';
import { inspectVideoFile } from './inspect-video-file';
import { findUrlIssuedAt, getVideo, listUploadsIssuedBefore, type VideoReference } from './repository';
import { createFileIfMissing, flushFile, getFileSizeBytes, runWithVideoFile } from './video-files';

/** An active upload requests a new URL every 15 minutes. */
const ABANDONED_AFTER_MIN = 24 * 60;

/** Prepares the file that receives the bytes. A started upload keeps its offset; a failed one restarts from 0. */
export function openUpload(services: Services, reference: VideoReference): Promise<void> {
  const { professionalId, videoId } = reference;
  return runWithVideoFile(services, reference, async (filePath) => {
    const { uploadStatus } = await getVideo(services.database, reference);
    if (uploadStatus === 'ready') {
      throw new ApiError(409, 'video_already_uploaded', 'uploadStatus must be uploading or failed, received ready');
    }
    if (uploadStatus === 'failed') await fs.rm(filePath, { force: true });
    await runWriteTransaction(services, { professionalId }, (transaction) => markVideoUploading(transaction, videoId));
    await createFileIfMissing(filePath);
  });
}

/** Makes a completely received video ready or failed. Does nothing in any other state, so it is safe to repeat. */
export function finishUpload(services: Services, reference: VideoReference): Promise<void> {
  const { professionalId, videoId } = reference;
  return runWithVideoFile(services, reference, async (filePath) => {
    const { uploadStatus, sizeBytes } = await getVideo(services.database, reference);
    if (uploadStatus !== 'uploading' || (await getFileSizeBytes(filePath)) < sizeBytes) return;

    const inspection = await inspectVideoFile(filePath);
    if ('problem' in inspection) return failUpload(services, reference, filePath, inspection.problem);

    // The phone deletes its copy when it sees `ready`, so the bytes must be on disk first.
    await flushFile(filePath);
    await runWriteTransaction(services, { professionalId }, (transaction) =>
      markVideoReady(transaction, videoId, inspection.metadata),
    );
  });
}

export async function failAbandonedUploads(services: Services): Promise<void> {
  const cutoff = addMinutes(services.clock.getNow(), -ABANDONED_AFTER_MIN);
  for (const reference of await listUploadsIssuedBefore(services.database, cutoff)) {
    try {
      await finishUpload(services, reference);
      await failUploadIfAbandoned(services, reference, cutoff);
    } catch (error) {
      services.logger.error({ err: error, ...reference }, 'Closing an abandoned upload failed');
    }
  }
}

/** Checks again under the lock, because the phone can resume the upload after it was listed. */
function failUploadIfAbandoned(services: Services, reference: VideoReference, cutoff: Instant): Promise<void> {
  return runWithVideoFile(services, reference, async (filePath) => {
    const urlIssuedAt = await findUrlIssuedAt(services.database, reference);
    if (urlIssuedAt !== null && urlIssuedAt < cutoff) await failUpload(services, reference, filePath, 'abandoned');
  });
}

async function failUpload(
  services: Services,
  { professionalId, videoId }: VideoReference,
  filePath: string,
  reason: UploadFailureReason,
): Promise<void> {
  await runWriteTransaction(services, { professionalId }, (transaction) =>
    markVideoFailed(transaction, videoId, reason),
  );
  await fs.rm(filePath, { force: true });
}
