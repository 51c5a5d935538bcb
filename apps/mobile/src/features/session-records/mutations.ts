import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const createRecordMutation: MutationDefinition<domain.CreateSessionRecordInput> = {
  type: 'sessionRecord.create',
  label: 'New session record',
  getRequest: (input) => ({ method: 'POST', path: '/v1/session-records', body: input }),
  getChanges: (input, { now }) => domain.createSessionRecord({ input, now }),
  getEditorPath: () => '/records/new',
};

export const updateRecordMutation: MutationDefinition<domain.UpdateSessionRecordInput & { id: string }> = {
  type: 'sessionRecord.update',
  label: 'Session record edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/session-records/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updateSessionRecord({ record: replica.getRow('sessionRecords', id), input }),
  getEditorPath: ({ id }) => `/records/${id}/edit`,
};

export const deleteRecordMutation: MutationDefinition<{ id: string }> = {
  type: 'sessionRecord.delete',
  label: 'Deleted session record',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/session-records/${id}` }),
  getChanges: ({ id }, { replica }) => domain.deleteSessionRecord({ record: replica.getRow('sessionRecords', id) }),
};

export const sessionRecordMutations: MutationDefinition<unknown>[] = [
  createRecordMutation,
  updateRecordMutation,
  deleteRecordMutation,
];
