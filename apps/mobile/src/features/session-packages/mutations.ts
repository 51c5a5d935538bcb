import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const createPackageMutation: MutationDefinition<domain.CreatePackageInput> = {
  type: 'package.create',
  label: 'New package',
  getRequest: (input) => ({ method: 'POST', path: '/v1/packages', body: input }),
  getChanges: (input, { replica, now }) =>
    domain.createPackage({
      input,
      movedSessions: input.movedSessionIds?.map((id) => replica.getRow('sessions', id)),
      now,
    }),
  getEditorPath: () => '/packages/new',
};

export const updatePackageMutation: MutationDefinition<domain.UpdatePackageInput & { id: string }> = {
  type: 'package.update',
  label: 'Package edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/packages/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updatePackage({
      sessionPackage: replica.getRow('packages', id),
      payments: replica.listRowsByField('payments', 'packageId', id),
      input,
    }),
  getEditorPath: ({ id }) => `/packages/${id}/edit`,
};

export const cancelPackageMutation: MutationDefinition<{ id: string }> = {
  type: 'package.cancel',
  label: 'Cancelled package',
  getRequest: ({ id }) => ({ method: 'POST', path: `/v1/packages/${id}/cancel` }),
  getChanges: ({ id }, { replica }) =>
    domain.cancelPackage({
      sessionPackage: replica.getRow('packages', id),
      linkedSessions: replica.listRowsByField('sessions', 'packageId', id),
    }),
};

export const packageMutations: MutationDefinition<unknown>[] = [
  createPackageMutation,
  updatePackageMutation,
  cancelPackageMutation,
];
