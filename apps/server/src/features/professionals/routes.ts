import { ACCOUNT_STATUSES } from '@tutor/domain';
import { defineAccountRoute, type Route } from '../../http/route';

export const professionalRoutes: Route[] = [
  defineAccountRoute({
    method: 'GET',
    path: '/v1/me',
    summary: 'Read the profile and account status',
    allowedStatuses: ACCOUNT_STATUSES,
    handle: ({ account }) => account.professional,
  }),
];
