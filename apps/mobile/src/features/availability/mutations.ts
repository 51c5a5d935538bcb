import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';
import type { Replica } from '../../sync/replica';

export const createSlotsMutation: MutationDefinition<domain.CreateSlotsInput> = {
  type: 'availabilitySlot.createMany',
  label: 'New weekly hours',
  getRequest: (input) => ({ method: 'POST', path: '/v1/availability-slots', body: input }),
  getChanges: (input, { replica }) =>
    domain.createSlots({ input, existingSlots: replica.listRows('availabilitySlots') }),
  getEditorPath: () => '/availability/hours/new',
};

export const updateSlotMutation: MutationDefinition<domain.UpdateSlotInput & { id: string }> = {
  type: 'availabilitySlot.update',
  label: 'Weekly hours edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/availability-slots/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updateSlot({
      slot: replica.getRow('availabilitySlots', id),
      input,
      existingSlots: replica.listRows('availabilitySlots'),
    }),
  getEditorPath: ({ id }) => `/availability/hours/${id}/edit`,
};

export const deleteSlotMutation: MutationDefinition<{ id: string }> = {
  type: 'availabilitySlot.delete',
  label: 'Deleted weekly hours',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/availability-slots/${id}` }),
  getChanges: ({ id }, { replica }) => domain.deleteSlot(replica.getRow('availabilitySlots', id)),
};

function getExceptions(replica: Replica, ids: readonly string[]): domain.AvailabilityException[] {
  return ids.map((id) => replica.getRow('availabilityExceptions', id));
}

export const saveExceptionRangeMutation: MutationDefinition<domain.SaveExceptionRangeInput> = {
  type: 'availabilityException.saveRange',
  label: 'Time off',
  getRequest: (input) => ({ method: 'POST', path: '/v1/availability-exceptions', body: input }),
  getChanges: (input, { replica }) =>
    domain.saveExceptionRange({ range: input, replacedExceptions: getExceptions(replica, input.replacedIds ?? []) }),
  getEditorPath: () => '/availability/time-off/new',
};

export const deleteExceptionsMutation: MutationDefinition<{ ids: string[] }> = {
  type: 'availabilityException.deleteMany',
  label: 'Deleted time off',
  getRequest: (input) => ({ method: 'POST', path: '/v1/availability-exceptions/delete', body: input }),
  getChanges: ({ ids }, { replica }) => domain.deleteExceptions(getExceptions(replica, ids)),
};

export const availabilityMutations: MutationDefinition<unknown>[] = [
  createSlotsMutation,
  updateSlotMutation,
  deleteSlotMutation,
  saveExceptionRangeMutation,
  deleteExceptionsMutation,
];
