import * as domain from '@tutor/domain';
import { getRow, getRows } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { listSlots } from './repository';

export async function createSlots(transaction: WriteTransaction, input: domain.CreateSlotsInput): Promise<void> {
  await saveChanges(transaction, domain.createSlots({ input, existingSlots: await listSlots(transaction) }));
}

export async function updateSlot(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateSlotInput,
): Promise<void> {
  const slot = await getRow(transaction, 'availabilitySlots', id);
  await saveChanges(transaction, domain.updateSlot({ slot, input, existingSlots: await listSlots(transaction) }));
}

export async function deleteSlot(transaction: WriteTransaction, id: string): Promise<void> {
  await saveChanges(transaction, domain.deleteSlot(await getRow(transaction, 'availabilitySlots', id)));
}

export async function saveExceptionRange(
  transaction: WriteTransaction,
  input: domain.SaveExceptionRangeInput,
): Promise<void> {
  const replacedExceptions = await getRows(transaction, 'availabilityExceptions', input.replacedIds ?? []);
  await saveChanges(transaction, domain.saveExceptionRange({ range: input, replacedExceptions }));
}

export async function deleteExceptions(transaction: WriteTransaction, ids: readonly string[]): Promise<void> {
  await saveChanges(transaction, domain.deleteExceptions(await getRows(transaction, 'availabilityExceptions', ids)));
}
