import * as domain from '@tutor/domain';
import { getRow } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createStudent(
  transaction: WriteTransaction,
  input: domain.CreateStudentInput,
  status?: domain.StudentStatus,
): Promise<void> {
  await saveChanges(transaction, domain.createStudent({ input, status, now: transaction.editedAt }));
}

export async function updateStudent(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateStudentInput,
): Promise<void> {
  const student = await getRow(transaction, 'students', id);
  await saveChanges(transaction, domain.updateStudent({ student, input }));
}
