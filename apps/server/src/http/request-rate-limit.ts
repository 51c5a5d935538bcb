import type { Middleware } from 'koa';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error';

/** Protects this process from one flooding address. It counts in memory, so a refusal costs no query. */
export function createRequestRateLimitMiddleware(maxRequestsPerMinute: number): Middleware {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });
  return async (ctx, next) => {
    await limiter.consume(ctx.ip).catch(({ msBeforeNext }: RateLimiterRes) => {
      ctx.set('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError(429, 'rate_limited', `An address may send at most ${maxRequestsPerMinute} requests a minute`);
    });
    await next();
  };
}
