import { z } from 'zod';
import { defineAccountRoute, type Route } from '../../http/route';
import { pullChanges } from './pull';

export const syncRoutes: Route[] = [
  defineAccountRoute({
    method: 'GET',
    path: '/v1/sync',
    summary: 'Read one page of the rows that changed after a cursor',
    query: z.object({ cursor: z.string().optional() }),
    handle: ({ services, account, query }) => pullChanges(services, account, query.cursor),
  }),
];
