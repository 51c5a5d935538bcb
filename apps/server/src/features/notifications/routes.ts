import { ACCOUNT_STATUSES } from '@tutor/domain';
import { emptyResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, defineWriteRoute, type Route } from '../../http/route';
import { markNotificationsRead } from './commands';
import { savePushToken } from './push-tokens';
import { markReadSchema, pushTokenSchema } from './schemas';

export const notificationRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/notifications/read',
    summary: 'Mark notifications as read',
    body: markReadSchema,
    run: (transaction, { body }) => markNotificationsRead(transaction, body),
  }),
  defineAccountRoute({
    method: 'PUT',
    path: '/v1/me/push-token',
    summary: "Register this device's push token",
    allowedStatuses: ACCOUNT_STATUSES,
    body: pushTokenSchema,
    response: emptyResponseSchema,
    async handle({ services, account, body }) {
      const scope = { database: services.database, professionalId: account.professional.id };
      await savePushToken(scope, account.refreshTokenId, body.token);
      return {};
    },
  }),
];
