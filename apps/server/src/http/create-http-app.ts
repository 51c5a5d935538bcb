import Router from '@koa/router';
import helmet from 'helmet';
import Koa, { type Middleware } from 'koa';
import compress from 'koa-compress';
import type { Services } from '../services';
import { ApiError } from './api-error';
import { createErrorMiddleware } from './error-response';
import { createRequestLogMiddleware } from './request-log';
import { createRequestRateLimitMiddleware } from './request-rate-limit';
import type { Route } from './route';

export function createHttpApp(services: Services, routes: readonly Route[]): Koa {
  const { trustedProxyCount, maxRequestsPerMinute } = services.config;
  const app = new Koa({ proxy: trustedProxyCount > 0, maxIpsCount: trustedProxyCount });
  const router = createRouter(services, routes);
  app.on('error', (error: unknown) => services.logger.warn({ err: error }, 'Response stream failed'));
  app.use(createRequestLogMiddleware(services.logger));
  app.use(createSecurityHeadersMiddleware());
  // Level 1 gzip shrinks a pull page about fivefold; Brotli and higher levels cost more CPU than the query.
  app.use(compress({ threshold: 2048, gzip: { level: 1 }, br: false, deflate: false }));
  app.use(createErrorMiddleware(services.logger));
  app.use(createRequestRateLimitMiddleware(maxRequestsPerMinute));
  app.use(refuseUnknownRoute);
  app.use(router.allowedMethods());
  app.use(router.routes());
  return app;
}

function createRouter(services: Services, routes: readonly Route[]): Router {
  const router = new Router();
  for (const route of routes) {
    router.register(route.path, [route.method], async (ctx) => {
      ctx.state.routePath = route.path;
      ctx.status = route.status ?? 200;
      const body = await route.handleRequest(ctx, services);
      if (typeof body === 'string') ctx.body = body;
      else if (body !== undefined) setJsonBody(ctx, body);
    });
  }
  return router;
}

/** Koa and koa-compress would each serialise an object again. */
function setJsonBody(ctx: Koa.Context, body: unknown): void {
  ctx.set('Content-Type', 'application/json; charset=utf-8');
  ctx.body = JSON.stringify(body);
}

function createSecurityHeadersMiddleware(): Middleware {
  const setSecurityHeaders = helmet();
  return (ctx, next) => {
    setSecurityHeaders(ctx.req, ctx.res, () => ctx.set('Cache-Control', 'no-store'));
    return next();
  };
}

async function refuseUnknownRoute(ctx: Koa.Context, next: Koa.Next): Promise<void> {
  await next();
  if (ctx.state.routePath === undefined && ctx.status >= 400) {
    throw new ApiError(404, 'route_not_found', `No ${ctx.method} route matches the path`);
  }
}
