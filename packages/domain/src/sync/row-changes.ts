import type { Row, RowTypes, TableName } from './tables';

export type RowInsert = { type: 'insert'; table: TableName; row: Row };
export type RowUpdate = { type: 'update'; table: TableName; id: string; fields: object; isSideEffect: boolean };
export type RowDelete = { type: 'delete'; table: TableName; id: string };

/** The result of a transition. The phone applies it to its view and the server stores it. */
export type RowChange = RowInsert | RowUpdate | RowDelete;

export function insertRow<Table extends TableName>(table: Table, row: RowTypes[Table]): RowChange[] {
  return [{ type: 'insert', table, row }];
}

/** Returns no change when `row` already has `fields`, so applying a transition twice changes nothing. */
export function updateRow<Table extends TableName>(
  table: Table,
  row: RowTypes[Table],
  fields: Partial<RowTypes[Table]>,
): RowUpdate[] {
  const changedFields = getChangedFields(row, fields);
  if (Object.keys(changedFields).length === 0) return [];
  return [{ type: 'update', table, id: row.id, fields: changedFields, isSideEffect: false }];
}

/** A side effect, such as a credit count, is not a user's edit of that row and never causes an edit conflict. */
export function updateRowAsSideEffect<Table extends TableName>(
  table: Table,
  row: RowTypes[Table],
  fields: Partial<RowTypes[Table]>,
): RowUpdate[] {
  return updateRow(table, row, fields).map((update) => ({ ...update, isSideEffect: true }));
}

export function deleteRow(table: TableName, id: string): RowChange[] {
  return [{ type: 'delete', table, id }];
}

export function getChangedRowId(change: RowChange): string {
  return change.type === 'insert' ? change.row.id : change.id;
}

/** Returns the entries of `fields` that are defined and differ from `original`. */
export function getChangedFields<Fields extends object>(original: NoInfer<Fields>, fields: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key of Object.keys(fields) as (keyof Fields)[]) {
    const value = fields[key];
    if (value !== undefined && JSON.stringify(value) !== JSON.stringify(original[key])) changedFields[key] = value;
  }
  return changedFields;
}
