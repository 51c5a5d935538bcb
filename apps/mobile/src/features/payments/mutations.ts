import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const createPaymentMutation: MutationDefinition<domain.CreatePaymentInput> = {
  type: 'payment.create',
  label: 'New payment',
  getRequest: (input) => ({ method: 'POST', path: '/v1/payments', body: input }),
  getChanges: (input, { replica, now }) =>
    domain.createPayment({ input, sessionPackage: replica.getRow('packages', input.packageId), now }),
  getEditorPath: ({ packageId }) => `/packages/${packageId}`,
};

type UpdatePaymentMutationInput = domain.UpdatePaymentInput & { id: string; packageId: string };

export const updatePaymentMutation: MutationDefinition<UpdatePaymentMutationInput> = {
  type: 'payment.update',
  label: 'Payment edit',
  getRequest: ({ id, packageId, ...body }) => ({ method: 'PATCH', path: `/v1/payments/${id}`, body }),
  getChanges: ({ id, packageId, ...input }, { replica }) =>
    domain.updatePayment({ payment: replica.getRow('payments', id), input }),
  getEditorPath: ({ packageId }) => `/packages/${packageId}`,
};

export const deletePaymentMutation: MutationDefinition<{ id: string }> = {
  type: 'payment.delete',
  label: 'Deleted payment',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/payments/${id}` }),
  getChanges({ id }, { replica }) {
    // The row is missing at the second tap of a double tap. An error would replace the snackbar that offers Undo.
    const payment = replica.findRow('payments', id);
    return payment ? domain.deletePayment({ payment }) : [];
  },
};

export const paymentMutations: MutationDefinition<unknown>[] = [
  createPaymentMutation,
  updatePaymentMutation,
  deletePaymentMutation,
];
