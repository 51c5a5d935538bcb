import * as domain from '@tutor/domain';
import { getRow, getRows, listRowsByField } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createPackage(transaction: WriteTransaction, input: domain.CreatePackageInput): Promise<void> {
  const movedSessions = input.movedSessionIds && (await getRows(transaction, 'sessions', input.movedSessionIds));
  await saveChanges(transaction, domain.createPackage({ input, movedSessions, now: transaction.editedAt }));
}

export async function updatePackage(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdatePackageInput,
): Promise<void> {
  const sessionPackage = await getRow(transaction, 'packages', id);
  const payments = await listRowsByField(transaction, 'payments', 'packageId', id);
  await saveChanges(transaction, domain.updatePackage({ sessionPackage, payments, input }));
}

export async function cancelPackage(transaction: WriteTransaction, id: string): Promise<void> {
  const sessionPackage = await getRow(transaction, 'packages', id);
  const linkedSessions = await listRowsByField(transaction, 'sessions', 'packageId', id);
  await saveChanges(transaction, domain.cancelPackage({ sessionPackage, linkedSessions }));
}
