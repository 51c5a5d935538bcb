import { getChangedRowId, type RowChange, type RowUpdate } from '@tutor/domain';
import type { PendingMutation } from './mutation';
import type { Replica } from './replica';

export const MAX_PREVIEW_CHANGE_COUNT = 3;

/** Returns what a queue entry records about `changes`. `replica` must not have them applied yet. */
export function summarizeChanges(
  changes: readonly RowChange[],
  replica: Replica,
): Pick<PendingMutation, 'createdRowIds' | 'editedRowIds' | 'preview' | 'previousFieldsByRowId'> {
  const edits = changes.filter((change) => change.type !== 'update' || !change.isSideEffect);
  const updates = edits.filter((change) => change.type === 'update');
  return {
    createdRowIds: changes.flatMap((change) => (change.type === 'insert' ? [change.row.id] : [])),
    editedRowIds: edits.map(getChangedRowId),
    preview: createPreview(edits, replica),
    previousFieldsByRowId: Object.fromEntries(updates.map((update) => [update.id, getPreviousFields(update, replica)])),
  };
}

/** Leaves out the rows that an insert replaces and the child rows that are deleted before their parent. */
function createPreview(edits: readonly RowChange[], replica: Replica): PendingMutation['preview'] {
  const mainEdit = edits.find(({ type }) => type === 'insert') ?? edits.at(-1);
  const mainEdits = edits.filter(({ type, table }) => type === mainEdit?.type && table === mainEdit.table);
  const changes = mainEdits
    .slice(0, MAX_PREVIEW_CHANGE_COUNT)
    .map((change) => ({ ...change, previousRow: replica.findRow(change.table, getChangedRowId(change)) }));
  return { changes, changeCount: mainEdits.length };
}

function getPreviousFields({ table, id, fields }: RowUpdate, replica: Replica): Record<string, unknown> {
  return Object.fromEntries(Object.entries(replica.findRow(table, id) ?? {}).filter(([name]) => name in fields));
}
