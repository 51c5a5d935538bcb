import { finished } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import { MemoryKvStore, Server, Upload } from '@tus/server';
import type { Video } from '@tutor/domain';
import type { Context } from 'koa';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { getVideo, type VideoReference } from './repository';
import { finishUpload } from './upload-lifecycle';

/** A phone that loses its signal leaves the socket open, and its request would keep the upload lock. */
const SOCKET_IDLE_TIMEOUT_MS = 30_000;
/** A client sends a second request only after abandoning the first, so the first has nothing more to receive. */
const LOCK_DRAIN_TIMEOUT_MS = 100;

type TusError = { status_code: number; body: string };

/** Answers one HEAD or PATCH request of the tus protocol. The bytes go straight to the video's final path. */
export async function handleTusRequest(ctx: Context, services: Services, reference: VideoReference): Promise<void> {
  // A client that resumes after a crash between the last byte and `ready` sends only a HEAD request.
  if (ctx.method === 'HEAD') await finishUpload(services, reference);

  const video = await getVideo(services.database, reference);
  const tusServer = new Server({
    path: ctx.path,
    datastore: await createFileStore(services.config.mediaDirectory, video),
    locker: services.uploadLocker,
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    allowedOrigins: () => false,
    getFileIdFromRequest: () => video.storageKey,
    async onUploadFinish() {
      await finishUpload(services, reference);
      return {};
    },
    onResponseError(_request, error) {
      throw 'status_code' in error ? convertTusError(error) : error;
    },
  });
  ctx.req.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  // `handle` can stay pending after the client disconnects.
  await Promise.race([tusServer.handle(ctx.req, ctx.res), Promise.allSettled([finished(ctx.res)])]);
  ctx.respond = false;
}

/** The row has the upload's length and the file has its offset, so tus needs no metadata file. */
async function createFileStore(mediaDirectory: string, { storageKey, sizeBytes }: Video): Promise<FileStore> {
  const configstore = new MemoryKvStore<Upload>();
  await configstore.set(storageKey, new Upload({ id: storageKey, size: sizeBytes, offset: 0 }));
  return new FileStore({ directory: mediaDirectory, configstore });
}

function convertTusError({ status_code: status, body }: TusError): Error {
  const message = body.trim();
  if (status >= 500) return new Error(message);
  // tus answers 403 to a missing header, and this API reserves 403 for the account's status.
  return new ApiError(status === 403 ? 400 : status, 'upload_refused', message);
}
