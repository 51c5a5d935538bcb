import { randomUUID } from 'node:crypto';
import type { Middleware } from 'koa';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, because signed URLs and calendar links contain tokens. */
export function createRequestLogMiddleware(logger: Logger): Middleware<{ routePath?: string }> {
  return async (ctx, next) => {
    const requestId = randomUUID();
    const startMs = performance.now();
    ctx.set('X-Request-Id', requestId);
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    logger.info({ requestId, method: ctx.method, route: ctx.state.routePath, status: ctx.status, durationMs });
  };
}
