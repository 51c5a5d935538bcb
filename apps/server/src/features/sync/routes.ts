import { z } from 'zod';
import { defineAccountRoute, type Route } from '../../http/route';
import { pullChanges } from './pull';
import { pullResponseSchema } from './schemas';

export const syncRoutes: Route[] = [
  defineAccountRoute({
    method: 'GET',
    path: '/v1/sync',
    summary: 'Read one page of the rows that changed after a cursor',
    query: z.object({ cursor: z.string().optional() }),
    response: pullResponseSchema,
    handle: ({ services, account, query }) => pullChanges(services, account, query.cursor),
  }),
];
