import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createInvalidInputError, LIMITS } from '@tutor/domain';
import type { Context } from 'koa';
import getRawBody from 'raw-body';
import { createBodyError } from './request-input';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Stores the request's body, which must be a JPEG image, at `storageKey` under `mediaDirectory`. */
export async function receiveJpegFile(ctx: Context, mediaDirectory: string, storageKey: string): Promise<void> {
  const limit = LIMITS.maxImageSizeBytes;
  const bytes = await getRawBody(ctx.req, { limit, length: ctx.request.length }).catch((error: Error) => {
    throw createBodyError(error, limit, 'a JPEG image');
  });
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createInvalidInputError('body', 'must be a JPEG image');
  }
  // Renaming is atomic, so a reader never sees a partial file.
  const filePath = path.join(mediaDirectory, storageKey);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(temporaryPath, bytes);
  await fs.rename(temporaryPath, filePath);
}
