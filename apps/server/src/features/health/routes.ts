import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the process can reach the database',
    response: z.object({ status: z.literal('ok') }),
    async handle({ services }) {
      await sql`select 1`.execute(services.database);
      return { status: 'ok' };
    },
  }),
];
