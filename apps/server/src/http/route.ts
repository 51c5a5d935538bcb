import type { RouterContext } from '@koa/router';
import type { AccountStatus } from '@tutor/domain';
import type { z } from 'zod';
import { runWriteTransaction, type WriteTransaction } from '../database/write-transaction';
import type { Services } from '../services';
import { APPROVED_ONLY, authorizeAccount, type Account } from './authentication';
import { createInputReader, type InputSchemas, type RouteInput } from './request-input';
import { ACCESS_PURPOSE, verifyToken } from './tokens';
import { parseWriteHeaders } from './write-headers';

type RouteDescription<Params, Query, Body> = InputSchemas<Params, Query, Body> & {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The status of a successful response. Defaults to 200. */
  status?: number;
  /** Documents the response body; it is not checked at run time. */
  response?: z.ZodType;
};

export type Route = RouteDescription<unknown, unknown, unknown> & {
  kind: 'public' | 'account' | 'signed' | 'write';
  allowedStatuses?: readonly AccountStatus[];
  /** Resolves to the response body, or to undefined when the handler wrote the response through `ctx`. */
  handleRequest(ctx: RouterContext, services: Services): Promise<unknown>;
};

type PublicRequest<Params, Query, Body> = RouteInput<Params, Query, Body> & { ctx: RouterContext; services: Services };
type AccountRequest<Params, Query, Body> = PublicRequest<Params, Query, Body> & { account: Account };

export function definePublicRoute<Params, Query, Body>(
  route: RouteDescription<Params, Query, Body> & { handle(request: PublicRequest<Params, Query, Body>): unknown },
): Route {
  const readInput = createInputReader(route);
  return {
    ...route,
    kind: 'public',
    handleRequest: async (ctx, services) => route.handle({ ctx, services, ...(await readInput(ctx)) }),
  };
}

type AccountRouteDefinition<Params, Query, Body> = RouteDescription<Params, Query, Body> & {
  allowedStatuses?: readonly AccountStatus[];
  /** Authenticates with the `:token` path parameter of a URL from `createSignedUrl` instead of a header. */
  isSigned?: boolean;
  handle(request: AccountRequest<Params, Query, Body>): unknown;
};

/** Every account route runs the same steps in order: verify the token, check the status, read the input, handle. */
export function defineAccountRoute<Params, Query, Body>(route: AccountRouteDefinition<Params, Query, Body>): Route {
  const { allowedStatuses = APPROVED_ONLY, isSigned = false } = route;
  const readInput = createInputReader(route);
  return {
    ...route,
    kind: isSigned ? 'signed' : 'account',
    allowedStatuses,
    async handleRequest(ctx, services) {
      const claims = isSigned
        ? await verifyToken(services, route.path, ctx.params.token ?? '')
        : await verifyToken(services, ACCESS_PURPOSE, ctx.get('Authorization').replace(/^Bearer /i, ''));
      const account = await authorizeAccount(services.database, claims, allowedStatuses);
      return route.handle({ ctx, services, account, ...(await readInput(ctx)) });
    },
  };
}

type WriteRouteDefinition<Params, Query, Body> = RouteDescription<Params, Query, Body> & {
  allowedStatuses?: readonly AccountStatus[];
  run(transaction: WriteTransaction, request: AccountRequest<Params, Query, Body>): Promise<void>;
};

/** An account route that runs one command in a write transaction and answers `{ version }`. */
export function defineWriteRoute<Params, Query, Body>(route: WriteRouteDefinition<Params, Query, Body>): Route {
  const accountRoute = defineAccountRoute({
    ...route,
    handle(request) {
      const origin = { professionalId: request.account.professional.id, ...parseWriteHeaders(request.ctx.headers) };
      return runWriteTransaction(request.services, origin, (transaction) => route.run(transaction, request));
    },
  });
  return { ...accountRoute, kind: 'write' };
}
