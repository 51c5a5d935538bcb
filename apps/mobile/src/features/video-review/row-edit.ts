import { router } from 'expo-router';

/** `original` is the row as it was when the edit started, or null when `draft` is a new row. */
export type RowEdit<Row> = { draft: Row; original: Row | null };

/** The screen stays open after its sheets close, and a later sheet must not replace the rejected edit. */
export function clearRejectedMutationParam(): void {
  router.setParams({ rejectedMutationId: undefined });
}
