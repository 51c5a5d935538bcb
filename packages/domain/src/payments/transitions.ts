import { createInvalidInputError } from '../domain-error';
import type { SessionPackage } from '../session-packages/session-package';
import { deleteRow, insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';
import type { CreatePaymentInput, Payment, UpdatePaymentInput } from './payment';

type CreatePaymentParameters = { input: CreatePaymentInput; sessionPackage: SessionPackage; now: Instant };

/** An amount above the amount due is accepted, because the money was received. The balance reports the excess. */
export function createPayment({ input, sessionPackage, now }: CreatePaymentParameters): RowChange[] {
  const { id, packageId, amount, paidOn, method, currency = sessionPackage.currency } = input;
  if (currency !== sessionPackage.currency) {
    throw createInvalidInputError(
      'currency',
      `must be the package's currency (${sessionPackage.currency}), received ${currency}`,
    );
  }
  return insertRow('payments', { id, packageId, amount, paidOn, method, createdAt: now });
}

export function updatePayment({ payment, input }: { payment: Payment; input: UpdatePaymentInput }): RowChange[] {
  return updateRow('payments', payment, input);
}

export function deletePayment({ payment }: { payment: Payment }): RowChange[] {
  return deleteRow('payments', payment.id);
}
