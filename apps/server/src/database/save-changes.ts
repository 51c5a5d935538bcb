import type { Row, RowChange, RowDelete, RowReference, RowUpdate, TableName } from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/api-error';
import type { AccountScope, SyncColumns } from './schema';
import type { WriteTransaction } from './write-transaction';

// Keeps one INSERT below PostgreSQL's limit of 65,535 parameters.
const MAX_INSERT_ROW_COUNT = 1_000;

/** Stores the result of a domain transition, in order. Consecutive inserts into one table share a statement. */
export async function saveChanges(transaction: WriteTransaction, changes: readonly RowChange[]): Promise<void> {
  let batchedRows: Row[] = [];
  for (const [index, change] of changes.entries()) {
    if (change.type === 'update') {
      await saveUpdate(transaction, change);
    } else if (change.type === 'delete') {
      await saveDeletion(transaction, change);
    } else {
      batchedRows.push(change.row);
      const nextChange = changes[index + 1];
      const continuesBatch = nextChange?.type === 'insert' && nextChange.table === change.table;
      if (continuesBatch && batchedRows.length < MAX_INSERT_ROW_COUNT) continue;
      await saveInserts(transaction, change.table, batchedRows);
      batchedRows = [];
    }
  }
}

function getEditColumns({ version, editedAt, clientId }: WriteTransaction): Omit<SyncColumns, 'professionalId'> {
  return { version, editedVersion: version, updatedAt: editedAt, updatedByClientId: clientId };
}

async function saveInserts(transaction: WriteTransaction, table: TableName, rows: readonly Row[]): Promise<void> {
  const syncColumns = { professionalId: transaction.professionalId, ...getEditColumns(transaction) };
  await transaction.database
    .insertInto(table)
    .values(rows.map((row) => ({ ...row, ...syncColumns })))
    .execute();
}

function buildAssignments(columns: object): RawBuilder<unknown> {
  return sql.join(Object.entries(columns).map(([name, value]) => sql`${sql.ref(name)} = ${value}`));
}

async function saveUpdate(transaction: WriteTransaction, update: RowUpdate): Promise<void> {
  const { database, professionalId, version } = transaction;
  const syncColumns = update.isSideEffect ? { version } : getEditColumns(transaction);
  // The self-join returns the row as it was before the update.
  const { rows } = await sql<SyncColumns & Record<string, unknown>>`
    update ${sql.table(update.table)} as target set ${buildAssignments({ ...update.fields, ...syncColumns })}
    from ${sql.table(update.table)} as previous
    where (target.professional_id, target.id) = (${professionalId}, ${update.id})
      and (previous.professional_id, previous.id) = (target.professional_id, target.id)
    returning previous.*
  `.execute(database);
  const [previousRow] = rows;
  if (!previousRow || update.isSideEffect || !hasConcurrentEdit(transaction, previousRow)) return;

  assertEditIsLater(transaction, update, previousRow);
  const overwrittenFields = Object.fromEntries(Object.keys(update.fields).map((name) => [name, previousRow[name]]));
  transaction.overwrittenEdits.push({ table: update.table, id: update.id, overwrittenFields });
  await clearEditingClient(transaction, update);
}

/** The row still holds fields of the other client's edit, so this client's next queued edit must conflict too. */
async function clearEditingClient(
  { database, professionalId }: AccountScope,
  { table, id }: RowReference,
): Promise<void> {
  await sql`
    update ${sql.table(table)} set updated_by_client_id = null where professional_id = ${professionalId} and id = ${id}
  `.execute(database);
}

async function saveDeletion(transaction: WriteTransaction, deletion: RowDelete): Promise<void> {
  const { database, professionalId, version } = transaction;
  const { table, id } = deletion;
  const { rows } = await sql<SyncColumns>`
    delete from ${sql.table(table)} where professional_id = ${professionalId} and id = ${id} returning *
  `.execute(database);
  const [deletedRow] = rows;
  if (!deletedRow) return;

  if (hasConcurrentEdit(transaction, deletedRow)) assertEditIsLater(transaction, deletion, deletedRow);
  await database.insertInto('deletedRows').values({ professionalId, version, tableName: table, rowId: id }).execute();
}

/** True when another client edited `row` after the version that this client had seen. */
function hasConcurrentEdit({ baseVersion, clientId }: WriteTransaction, row: SyncColumns): boolean {
  const isOwnEdit = clientId !== null && row.updatedByClientId === clientId;
  return baseVersion !== null && row.editedVersion > baseVersion && !isOwnEdit;
}

/** The later of two concurrent edits wins. Throwing rolls the transaction back. */
function assertEditIsLater(
  { editedAt }: WriteTransaction,
  { table, id }: RowReference,
  { updatedAt }: SyncColumns,
): void {
  if (editedAt >= updatedAt) return;
  const message = `${table} row ${id} was edited at ${updatedAt}, after X-Edited-At ${editedAt}`;
  throw new ApiError(409, 'edit_conflict', message, { table, id, updatedAt });
}
