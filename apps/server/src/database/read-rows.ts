import { createNotFoundError, type RowTypes, type TableName } from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';
import type { AccountScope, StoredRow } from './schema';

/** Returns the professional's rows that satisfy `condition`. */
export async function selectRows<Table extends TableName>(
  { database, professionalId }: AccountScope,
  table: Table,
  condition: RawBuilder<unknown>,
): Promise<StoredRow<Table>[]> {
  const { rows } = await sql<StoredRow<Table>>`
    select * from ${sql.table(table)} where professional_id = ${professionalId} and (${condition})
  `.execute(database);
  return rows;
}

export function listRowsByField<Table extends TableName>(
  scope: AccountScope,
  table: Table,
  field: keyof RowTypes[Table] & string,
  value: string | number | boolean,
): Promise<RowTypes[Table][]> {
  return selectRows(scope, table, sql`${sql.ref(field)} = ${value}`);
}

/** Throws `not_found` when the row is missing or belongs to another professional. */
export async function getRow<Table extends TableName>(
  scope: AccountScope,
  table: Table,
  id: string,
): Promise<RowTypes[Table]> {
  const [row] = await selectRows(scope, table, sql`id = ${id}`);
  if (!row) throw createNotFoundError(table, id);
  return row;
}

/** `getRow` for a nullable reference. */
export async function getOptionalRow<Table extends TableName>(
  scope: AccountScope,
  table: Table,
  id: string | null | undefined,
): Promise<RowTypes[Table] | null> {
  return id ? getRow(scope, table, id) : null;
}

/** `getRow` for several ids. The order of the result is unspecified. */
export async function getRows<Table extends TableName>(
  scope: AccountScope,
  table: Table,
  ids: readonly string[],
): Promise<RowTypes[Table][]> {
  const rows = await selectRows(scope, table, sql`id = any(${ids})`);
  const foundIds = new Set(rows.map((row) => row.id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId) throw createNotFoundError(table, missingId);
  return rows;
}
