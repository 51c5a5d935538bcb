import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const markNotificationsReadMutation: MutationDefinition<domain.MarkNotificationsReadInput> = {
  type: 'notification.markRead',
  label: 'Notifications marked read',
  getRequest: (input) => ({ method: 'POST', path: '/v1/notifications/read', body: input }),
  getChanges: ({ notificationIds }, { replica }) =>
    domain.markNotificationsRead(notificationIds.map((id) => replica.getRow('notifications', id))),
};

export const notificationMutations: MutationDefinition<unknown>[] = [markNotificationsReadMutation];
