import { ACCOUNT_STATUSES } from '@tutor/domain';
import { versionResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, defineWriteRoute, type Route } from '../../http/route';
import { updateProfessional } from '../professionals/commands';
import { requestDeletion } from './commands';
import { deletionRequestSchema } from './schemas';

export const accountDeletionRoutes: Route[] = [
  defineAccountRoute({
    method: 'POST',
    path: '/v1/me/deletion-request',
    summary: 'Request the deletion of the account, confirmed by its password',
    allowedStatuses: ACCOUNT_STATUSES,
    body: deletionRequestSchema,
    response: versionResponseSchema,
    handle: ({ ctx, services, account, body }) =>
      requestDeletion(services, account.professional, { password: body.password, ipAddress: ctx.ip }),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/me/deletion-request',
    summary: 'Withdraw the deletion request',
    allowedStatuses: ACCOUNT_STATUSES,
    run: (transaction) => updateProfessional(transaction, { deletionRequestedAt: null }),
  }),
];
