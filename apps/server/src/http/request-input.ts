import { bodyParser } from '@koa/bodyparser';
import type { RouterContext } from '@koa/router';
import { createInvalidInputError } from '@tutor/domain';
import type { z } from 'zod';
import { ApiError } from './api-error';
import { parseInput } from './parse-input';

const DEFAULT_MAX_BODY_SIZE_BYTES = 500_000;

export type InputSchemas<Params, Query, Body> = {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** Without a body schema the request stream is left unread, for the handler. */
  body?: z.ZodType<Body>;
  maxBodySizeBytes?: number;
};

export type RouteInput<Params, Query, Body> = { params: Params; query: Query; body: Body };

export function createInputReader<Params, Query, Body>(
  schemas: InputSchemas<Params, Query, Body>,
): (ctx: RouterContext) => Promise<RouteInput<Params, Query, Body>> {
  const { params, query, body, maxBodySizeBytes = DEFAULT_MAX_BODY_SIZE_BYTES } = schemas;
  const parseBody = bodyParser({
    jsonLimit: maxBodySizeBytes,
    formLimit: maxBodySizeBytes,
    onError(error) {
      throw createBodyError(error, maxBodySizeBytes, 'a JSON object');
    },
  });
  return async (ctx) => {
    if (body) await parseBody(ctx, () => Promise.resolve());
    return {
      params: params && parseInput(params, ctx.params, 'path'),
      query: query && parseInput(query, ctx.query, 'query'),
      body: body && parseInput(body, ctx.request.body, 'body'),
    } as RouteInput<Params, Query, Body>;
  };
}

/** Replaces the error of a body reader, whose own message can quote the body. */
export function createBodyError(error: Error, maxSizeBytes: number, expectedContent: string): Error {
  return 'status' in error && error.status === 413
    ? new ApiError(413, 'body_too_large', `body must be at most ${maxSizeBytes} bytes`)
    : createInvalidInputError('body', `must be ${expectedContent}`);
}
