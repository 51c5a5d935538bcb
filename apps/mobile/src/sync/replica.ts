import { createNotFoundError, type RowTypes, type TableName } from '@tutor/domain';
import type { GetIndexKey, IndexedTable } from './indexed-table';

/** An index on a computed key. `name` must be unique within the table and differ from its field names. */
export type RowIndex<Table extends TableName> = { table: Table; name: string; getKey: GetIndexKey<RowTypes[Table]> };

export type GetTable = <Table extends TableName>(table: Table) => IndexedTable<RowTypes[Table]>;

/** Reads the phone's rows, with pending mutations applied. Every list is a new, unordered array. */
export class Replica {
  private readonly getTable: GetTable;

  constructor(getTable: GetTable) {
    this.getTable = getTable;
  }

  findRow<Table extends TableName>(table: Table, id: string | null | undefined): RowTypes[Table] | null {
    return id ? (this.getTable(table).findRow(id) ?? null) : null;
  }

  /** Throws `not_found`. Use it for a row that must exist, such as a session's student. */
  getRow<Table extends TableName>(table: Table, id: string): RowTypes[Table] {
    const row = this.findRow(table, id);
    if (!row) throw createNotFoundError(table, id);
    return row;
  }

  countRows(table: TableName): number {
    return this.getTable(table).countRows();
  }

  /** Copies the whole table. For a table that grows with history, use a field or an index. */
  listRows<Table extends TableName>(table: Table): RowTypes[Table][] {
    return this.getTable(table).listRows();
  }

  listRowsByField<Table extends TableName>(
    table: Table,
    field: keyof RowTypes[Table] & string,
    value: string | number | boolean,
  ): RowTypes[Table][] {
    return this.getTable(table).listRowsByKey(field, (row) => row[field], value);
  }

  listRowsByIndex<Table extends TableName>(index: RowIndex<Table>, key: string | number | boolean): RowTypes[Table][] {
    return this.getTable(index.table).listRowsByKey(index.name, index.getKey, key);
  }
}
