import {
  getChangedRowId,
  TABLE_NAMES,
  type Row,
  type RowChange,
  type RowReference,
  type TableName,
} from '@tutor/domain';
import { createStore } from 'zustand/vanilla';
import { IndexedTable } from './indexed-table';
import { Replica, type GetTable } from './replica';

/** Rows from the server. Deletions are applied first: a row that is also present was created again afterwards. */
export type RowPage = { rows: Partial<Record<TableName, Row[]>>; deletions: RowReference[] };

/** A pending mutation, as the view needs it. `getChanges` runs again whenever the rows under it change. */
export type Overlay = { id: string; getChanges(replica: Replica): RowChange[] };

/** The server's rows with the overlays applied. Every update costs in proportion to what changed. */
export class ReplicaView {
  private readonly tables = new Map<TableName, IndexedTable<Row>>();
  private overlays: readonly Overlay[] = [];
  private replacedRows: (RowReference & { row: Row | undefined })[] = [];

  /** Holds a new `Replica` object after every change, so it can be a React dependency. */
  readonly store = createStore(() => ({ replica: this.createReplica() }));

  /** Applies rows from the server underneath `overlays`. */
  applyPages(pages: readonly RowPage[], overlays: readonly Overlay[]): void {
    this.removeOverlays();
    for (const { rows, deletions } of pages) {
      for (const { table, id } of deletions) this.getTable(table).setRow(id, undefined);
      for (const table of TABLE_NAMES) {
        for (const row of rows[table] ?? []) this.getTable(table).setRow(row.id, row);
      }
    }
    this.addOverlays(overlays);
  }

  replacePages(pages: readonly RowPage[], overlays: readonly Overlay[]): void {
    this.removeOverlays();
    this.tables.clear();
    this.applyPages(pages, overlays);
  }

  setOverlays(overlays: readonly Overlay[]): void {
    const keepsAppliedOverlays = this.overlays.every((overlay, index) => overlay.id === overlays[index]?.id);
    if (keepsAppliedOverlays && overlays.length === this.overlays.length) return;
    if (!keepsAppliedOverlays) this.removeOverlays();
    this.addOverlays(overlays.slice(this.overlays.length));
  }

  private addOverlays(overlays: readonly Overlay[]): void {
    const replica = this.createReplica();
    for (const overlay of overlays) {
      for (const change of overlay.getChanges(replica)) this.applyChange(change);
    }
    this.overlays = [...this.overlays, ...overlays];
    this.store.setState({ replica });
  }

  private applyChange(change: RowChange): void {
    const table = this.getTable(change.table);
    const id = getChangedRowId(change);
    const row = table.findRow(id);
    this.replacedRows.push({ table: change.table, id, row });
    if (change.type === 'insert') table.setRow(id, change.row);
    else if (change.type === 'delete') table.setRow(id, undefined);
    else if (row) table.setRow(id, { ...row, ...change.fields });
  }

  private removeOverlays(): void {
    for (const { table, id, row } of this.replacedRows.reverse()) this.getTable(table).setRow(id, row);
    this.replacedRows = [];
    this.overlays = [];
  }

  private getTable(name: TableName): IndexedTable<Row> {
    const table = this.tables.get(name) ?? new IndexedTable();
    this.tables.set(name, table);
    return table;
  }

  private createReplica(): Replica {
    const getTable = (name: TableName): unknown => this.getTable(name);
    return new Replica(getTable as GetTable);
  }
}
