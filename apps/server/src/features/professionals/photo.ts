import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Professional, WriteResponse } from '@tutor/domain';
import type { Context } from 'koa';
import { runWriteTransaction } from '../../database/write-transaction';
import { ApiError } from '../../http/api-error';
import { receiveJpegFile } from '../../http/receive-jpeg-file';
import type { Services } from '../../services';
import { updateProfessional } from './commands';
import { getProfessionalRow } from './repository';

/** Each photo gets a new key, so a device can cache an image under its key without revalidating it. */
export async function receivePhoto(ctx: Context, services: Services, professionalId: string): Promise<WriteResponse> {
  const photoKey = `pro/${professionalId}/photos/${randomUUID()}.jpg`;
  await receiveJpegFile(ctx, services.config.mediaDirectory, photoKey);
  try {
    return await replacePhoto(services, professionalId, photoKey);
  } catch (error) {
    await deletePhotoFile(services, photoKey);
    throw error;
  }
}

/** Deletes the previous file only after the commit, so the row never refers to a missing file. */
export async function replacePhoto(
  services: Services,
  professionalId: string,
  photoKey: string | null,
): Promise<WriteResponse> {
  let previousPhotoKey: string | null = null;
  const response = await runWriteTransaction(services, { professionalId }, async (transaction) => {
    previousPhotoKey = (await getProfessionalRow(transaction)).photoKey;
    await updateProfessional(transaction, { photoKey });
  });
  if (previousPhotoKey) await deletePhotoFile(services, previousPhotoKey);
  return response;
}

export function getPhotoKey({ photoKey }: Professional): string {
  if (!photoKey) throw new ApiError(404, 'not_found', 'photoKey is null');
  return photoKey;
}

async function deletePhotoFile({ config, logger }: Services, photoKey: string): Promise<void> {
  await fs
    .rm(path.join(config.mediaDirectory, photoKey), { force: true })
    .catch((error: unknown) => logger.warn({ err: error }, 'Photo deletion failed'));
}
