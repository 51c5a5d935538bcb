import { emptyResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, type Route } from '../../http/route';
import { createExchange } from './commands';
import { deleteTurns, getTurnPage } from './repository';
import { createTurnSchema, exchangeSchema, turnPageQuerySchema, turnPageSchema } from './schemas';

export const assistantRoutes: Route[] = [
  defineAccountRoute({
    method: 'POST',
    path: '/v1/assistant/turns',
    summary: 'Ask the assistant',
    status: 201,
    body: createTurnSchema,
    response: exchangeSchema,
    handle: ({ services, account, body }) => createExchange(services, account.professional, body),
  }),
  defineAccountRoute({
    method: 'GET',
    path: '/v1/assistant/turns',
    summary: 'Read one page of the chat history, newest first',
    query: turnPageQuerySchema,
    response: turnPageSchema,
    handle: ({ services, account, query }) =>
      getTurnPage({ database: services.database, professionalId: account.professional.id }, query.cursor),
  }),
  defineAccountRoute({
    method: 'DELETE',
    path: '/v1/assistant/turns',
    summary: 'Clear the chat history, without resetting the hourly limit',
    response: emptyResponseSchema,
    async handle({ services, account }) {
      await deleteTurns({ database: services.database, professionalId: account.professional.id });
      return {};
    },
  }),
];
