import * as domain from '@tutor/domain';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function importStudents(transaction: WriteTransaction, input: domain.ImportStudentsInput): Promise<void> {
  await saveChanges(transaction, domain.importStudents({ input, now: transaction.editedAt }));
}
