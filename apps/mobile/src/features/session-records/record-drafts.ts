import type { KeyValueStorage } from '../../adapters/core/core-adapters';
import { getAccountStorageKey } from '../../sync/storage-keys';

export type RecordFormValues = { summary: string; goals: string; nextSteps: string; private: boolean };

/** Only the fields that the user changed, so a restored draft never reverts another device's edit of the others. */
export type RecordDraft = Partial<RecordFormValues>;

/** `draftId` is the session's id for a new record, and the record's id for an edit. */
export function getRecordDraftKey(professionalId: string, draftId: string): string {
  return getAccountStorageKey(professionalId, `record-draft:${draftId}`);
}

export function isEmptyDraft(draft: RecordDraft): boolean {
  return Object.keys(draft).length === 0;
}

export async function loadRecordDraft(storage: KeyValueStorage, key: string): Promise<RecordDraft> {
  return JSON.parse((await storage.getItem(key)) ?? '{}') as RecordDraft;
}

/** An empty `draft` removes the key. */
export function storeRecordDraft(storage: KeyValueStorage, key: string, draft: RecordDraft): Promise<void> {
  return isEmptyDraft(draft) ? storage.multiRemove([key]) : storage.setItem(key, JSON.stringify(draft));
}

export async function countRecordDrafts(storage: KeyValueStorage, professionalId: string): Promise<number> {
  const keyPrefix = getRecordDraftKey(professionalId, '');
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).length;
}
