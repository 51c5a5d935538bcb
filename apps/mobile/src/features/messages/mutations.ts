import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';
import type { Replica } from '../../sync/replica';

function findInputLinks(replica: Replica, { sessionId, videoId }: domain.UpdateMessageInput): domain.MessageLinks {
  return { session: replica.findRow('sessions', sessionId), video: replica.findRow('videos', videoId) };
}

export const createMessageMutation: MutationDefinition<domain.CreateMessageInput> = {
  type: 'message.create',
  label: 'New thread message',
  getRequest: (input) => ({ method: 'POST', path: '/v1/messages', body: input }),
  getChanges: (input, { replica, now }) => domain.createMessage({ input, links: findInputLinks(replica, input), now }),
  getEditorPath: () => '/messages/new',
};

export const updateMessageMutation: MutationDefinition<domain.UpdateMessageInput & { id: string }> = {
  type: 'message.update',
  label: 'Thread message edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/messages/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updateMessage({ message: replica.getRow('messages', id), input, links: findInputLinks(replica, input) }),
  getEditorPath: ({ id }) => `/messages/${id}/edit`,
};

export const deleteMessageMutation: MutationDefinition<{ id: string }> = {
  type: 'message.delete',
  label: 'Deleted thread message',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/messages/${id}` }),
  getChanges: ({ id }, { replica }) => domain.deleteMessage({ message: replica.getRow('messages', id) }),
};

export const messageMutations: MutationDefinition<unknown>[] = [
  createMessageMutation,
  updateMessageMutation,
  deleteMessageMutation,
];
