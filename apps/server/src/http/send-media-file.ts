import { finished } from 'node:stream';
import type { Context } from 'koa';
import send from 'send';
import { ApiError } from './api-error';

type MediaFile = { mediaDirectory: string; storageKey: string; contentType: string };

/** Streams a stored file with Range support. `storageKey` is relative to `mediaDirectory`. */
export function sendMediaFile(ctx: Context, { mediaDirectory, storageKey, contentType }: MediaFile): Promise<void> {
  // `send` keeps the status that it finds, and Koa starts at 404.
  ctx.status = 200;
  ctx.set({ 'Content-Type': contentType, 'Cache-Control': 'private, max-age=900' });
  // A signed URL is its own credential, so a page of any origin may embed it.
  ctx.set('Cross-Origin-Resource-Policy', 'cross-origin');
  return new Promise((resolve, reject) => {
    // Unlike a `close` listener, `finished` also reports a client that has already disconnected.
    finished(ctx.res, () => {
      ctx.respond = false;
      resolve();
    });
    send(ctx.req, storageKey, { root: mediaDirectory, cacheControl: false })
      .on('error', (error: Error & { status: number }) => {
        if (error.status === 404) reject(new ApiError(404, 'not_found', `No file is stored at ${storageKey}`));
        else if (error.status < 500) reject(new ApiError(error.status, 'invalid_range', error.message));
        else reject(error);
      })
      .pipe(ctx.res);
  });
}
