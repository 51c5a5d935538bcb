import type { Row, RowChange, RowDelete, RowUpdate, TableName } from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/api-error';
import type { SyncColumns } from './schema';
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
  if (previousRow && !update.isSideEffect) resolveConflict(transaction, update, previousRow);
}

/** When another client edited the row after `baseVersion`, the later edit wins. Throwing rolls the update back. */
function resolveConflict(
  { baseVersion, clientId, editedAt, overwrittenEdits }: WriteTransaction,
  { table, id, fields }: RowUpdate,
  previousRow: SyncColumns & Record<string, unknown>,
): void {
  const isOwnEdit = clientId !== null && previousRow.updatedByClientId === clientId;
  if (baseVersion === null || previousRow.editedVersion <= baseVersion || isOwnEdit) return;
  if (editedAt < previousRow.updatedAt) {
    const message = `${table} row ${id} was edited at ${previousRow.updatedAt}, after X-Edited-At ${editedAt}`;
    throw new ApiError(409, 'edit_conflict', message, { table, id, updatedAt: previousRow.updatedAt });
  }
  const overwrittenFields = Object.fromEntries(Object.keys(fields).map((name) => [name, previousRow[name]]));
  overwrittenEdits.push({ table, id, overwrittenFields });
}

async function saveDeletion(transaction: WriteTransaction, { table, id }: RowDelete): Promise<void> {
  const { database, professionalId, version } = transaction;
  await sql`
    with deleted as (delete from ${sql.table(table)} where professional_id = ${professionalId} and id = ${id} returning *)
    insert into deleted_rows (professional_id, version, table_name, row_id)
    select professional_id, ${version}, ${table}, id from deleted
  `.execute(database);
}
