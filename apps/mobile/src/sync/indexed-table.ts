type IdentifiedRow = { id: string };

/** Returns the key that a row is listed under, or null to leave the row out of the index. */
export type GetIndexKey<Row> = (row: Row) => unknown;

type Index<Row> = { getKey: GetIndexKey<Row>; rowsByKey: Map<unknown, Set<Row>> };

/** The rows of one table. An index is built at its first use and then updated row by row, never rebuilt. */
export class IndexedTable<Row extends IdentifiedRow> {
  private readonly rowsById = new Map<string, Row>();
  private readonly indexesByName = new Map<string, Index<Row>>();

  findRow(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  countRows(): number {
    return this.rowsById.size;
  }

  listRows(): Row[] {
    return Array.from(this.rowsById.values());
  }

  listRowsByKey(indexName: string, getKey: GetIndexKey<Row>, key: unknown): Row[] {
    const index = this.indexesByName.get(indexName) ?? this.buildIndex(indexName, getKey);
    return Array.from(index.rowsByKey.get(key) ?? []);
  }

  /** An undefined `row` deletes it. */
  setRow(id: string, row: Row | undefined): void {
    const previousRow = this.rowsById.get(id);
    for (const index of this.indexesByName.values()) {
      if (previousRow) index.rowsByKey.get(index.getKey(previousRow))?.delete(previousRow);
      if (row) addToIndex(index, row);
    }
    if (row) this.rowsById.set(id, row);
    else this.rowsById.delete(id);
  }

  private buildIndex(indexName: string, getKey: GetIndexKey<Row>): Index<Row> {
    const index: Index<Row> = { getKey, rowsByKey: new Map() };
    for (const row of this.rowsById.values()) addToIndex(index, row);
    this.indexesByName.set(indexName, index);
    return index;
  }
}

function addToIndex<Row>({ getKey, rowsByKey }: Index<Row>, row: Row): void {
  const key = getKey(row);
  if (key !== null) rowsByKey.set(key, (rowsByKey.get(key) ?? new Set<Row>()).add(row));
}
