import * as domain from '@tutor/domain';
import { getRow } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createPayment(transaction: WriteTransaction, input: domain.CreatePaymentInput): Promise<void> {
  const sessionPackage = await getRow(transaction, 'packages', input.packageId);
  await saveChanges(transaction, domain.createPayment({ input, sessionPackage, now: transaction.editedAt }));
}

export async function updatePayment(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdatePaymentInput,
): Promise<void> {
  const payment = await getRow(transaction, 'payments', id);
  await saveChanges(transaction, domain.updatePayment({ payment, input }));
}

export async function deletePayment(transaction: WriteTransaction, id: string): Promise<void> {
  const payment = await getRow(transaction, 'payments', id);
  await saveChanges(transaction, domain.deletePayment({ payment }));
}
