import type { Context } from 'koa';
import { idParamsSchema, idSchema } from '../../http/field-schemas';
import { parseInput } from '../../http/parse-input';
import { signedUrlResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, type Route } from '../../http/route';
import { createSignedUrl } from '../../http/signed-urls';
import type { Services } from '../../services';
import type { VideoReference } from './repository';

type VideoUrlRouteDefinition = Pick<Route, 'path' | 'summary'> & {
  signedPath: string;
  /** Runs before the URL is signed. It must reject when the video is not the caller's. */
  prepare(services: Services, reference: VideoReference): Promise<unknown>;
};

/** A route that answers with a URL for `signedPath`, bound to the video of its `:id` parameter. */
export function defineVideoUrlRoute({ path, summary, signedPath, prepare }: VideoUrlRouteDefinition): Route {
  return defineAccountRoute({
    method: 'POST',
    path,
    summary,
    params: idParamsSchema,
    response: signedUrlResponseSchema,
    async handle({ services, account, params }) {
      await prepare(services, { professionalId: account.professional.id, videoId: params.id });
      return { url: await createSignedUrl(services, account, signedPath, params.id) };
    },
  });
}

type SignedVideoRouteDefinition = Pick<Route, 'method' | 'path' | 'summary' | 'status' | 'response'> & {
  handle(ctx: Context, services: Services, reference: VideoReference): Promise<unknown>;
};

/** A route for the one video that its URL was signed for. */
export function defineSignedVideoRoute(route: SignedVideoRouteDefinition): Route {
  return defineAccountRoute({
    ...route,
    isSigned: true,
    handle({ ctx, services, account }) {
      const videoId = parseInput(idSchema, account.resourceId, 'token');
      return route.handle(ctx, services, { professionalId: account.professional.id, videoId });
    },
  });
}
