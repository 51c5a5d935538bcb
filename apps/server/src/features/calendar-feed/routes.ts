import type { AccountScope } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { defineAccountRoute, definePublicRoute, type Route } from '../../http/route';
import { generateSecret } from '../auth/secrets';
import { buildCalendar } from './build-calendar';
import {
  deleteFeedToken,
  findApprovedProfessionalId,
  findFeedToken,
  insertFeedToken,
  updateFeedToken,
} from './repository';
import { feedLinkSchema, feedParamsSchema, type FeedLink } from './schemas';

const CALENDAR_PATH = '/v1/calendars/:token/sessions.ics';

type LinkRouteDefinition = Pick<Route, 'method' | 'path' | 'summary'> & {
  changeToken?: (scope: AccountScope) => Promise<void>;
};

/** An account route that answers with the link as it is after `changeToken`. */
function defineLinkRoute({ changeToken, ...description }: LinkRouteDefinition): Route {
  return defineAccountRoute({
    ...description,
    response: feedLinkSchema,
    async handle({ services, account }): Promise<FeedLink> {
      const scope = { database: services.database, professionalId: account.professional.id };
      await changeToken?.(scope);
      const token = await findFeedToken(scope);
      return { url: token && `${services.config.publicUrl}${CALENDAR_PATH.replace(':token', token)}` };
    },
  });
}

export const calendarFeedRoutes: Route[] = [
  defineLinkRoute({ method: 'GET', path: '/v1/calendar-feed', summary: 'Read the calendar link' }),
  defineLinkRoute({
    method: 'PUT',
    path: '/v1/calendar-feed',
    summary: 'Turn the calendar feed on',
    changeToken: (scope) => insertFeedToken(scope, generateSecret()),
  }),
  defineLinkRoute({
    method: 'POST',
    path: '/v1/calendar-feed/replace',
    summary: 'Replace the calendar link, revoking the previous one',
    changeToken: (scope) => updateFeedToken(scope, generateSecret()),
  }),
  defineLinkRoute({
    method: 'DELETE',
    path: '/v1/calendar-feed',
    summary: 'Turn the calendar feed off',
    changeToken: deleteFeedToken,
  }),
  definePublicRoute({
    method: 'GET',
    path: CALENDAR_PATH,
    summary: "Read an approved professional's sessions as iCalendar",
    params: feedParamsSchema,
    async handle({ ctx, services: { database, clock }, params }) {
      const professionalId = await findApprovedProfessionalId(database, params.token);
      if (!professionalId) throw new ApiError(404, 'not_found', 'token matches no feed of an approved account');
      const calendarText = await buildCalendar({ database, professionalId }, clock.getNow());
      ctx.type = 'text/calendar; charset=utf-8';
      return calendarText;
    },
  }),
];
