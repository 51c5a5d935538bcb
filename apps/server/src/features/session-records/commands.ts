import * as domain from '@tutor/domain';
import { getRow } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createSessionRecord(
  transaction: WriteTransaction,
  input: domain.CreateSessionRecordInput,
): Promise<void> {
  await saveChanges(transaction, domain.createSessionRecord({ input, now: transaction.editedAt }));
}

export async function updateSessionRecord(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateSessionRecordInput,
): Promise<void> {
  const record = await getRow(transaction, 'sessionRecords', id);
  await saveChanges(transaction, domain.updateSessionRecord({ record, input }));
}

export async function deleteSessionRecord(transaction: WriteTransaction, id: string): Promise<void> {
  const record = await getRow(transaction, 'sessionRecords', id);
  await saveChanges(transaction, domain.deleteSessionRecord({ record }));
}
