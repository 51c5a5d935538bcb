import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { TABLE_NAMES, type PullResponse, type Row, type TableName } from '@tutor/domain';
import type { KeyValueStorage } from '../adapters/core/core-adapters';
import type { RowPage } from './replica-view';
import { getAccountStorageKey } from './storage-keys';

/** Increase this when a row type changes. The stored replica is then discarded and pulled again. */
const REPLICA_FORMAT_VERSION = '1';
const REPLICA_KEY_PREFIX = 'replica:';
const MAX_JOURNAL_ROW_COUNT = 200;

/** The sync position, and the pages pulled since the tables were last saved. */
type Journal = { cursor: string; version: number; pages: RowPage[] };
type QueryName = TableName | 'journal';

const EMPTY_JOURNAL: Journal = { cursor: '', version: 0, pages: [] };

function getReplicaKey(professionalId: string, name: QueryName): string {
  return getAccountStorageKey(professionalId, `${REPLICA_KEY_PREFIX}${name}`);
}

/** Erases the replica of every account, so it also completes an earlier erasure that was interrupted. */
export async function eraseReplicas(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.includes(`:${REPLICA_KEY_PREFIX}`)));
}

/**
 * Persists the server's rows: one query and one storage key per table, plus a journal. A usual pull saves only the
 * journal, so its cost does not grow with history. A full journal is merged into the tables that it changed.
 */
export class ReplicaCache {
  private readonly storage: KeyValueStorage;
  private readonly professionalId: string;
  private readonly unsavedNames = new Set<QueryName>();
  // The default `gcTime` drops unobserved queries, and structural sharing compares every row of a table.
  private readonly queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, structuralSharing: false } },
  });

  constructor(storage: KeyValueStorage, professionalId: string) {
    this.storage = storage;
    this.professionalId = professionalId;
  }

  getJournal(): Journal {
    return this.queryClient.getQueryData<Journal>(['journal']) ?? EMPTY_JOURNAL;
  }

  /** Returns the stored pages of `tables`, or null when any part is missing or unreadable. */
  async restoreTables(tables: readonly TableName[]): Promise<RowPage[] | null> {
    const names: QueryName[] = ['journal', ...tables];
    await Promise.allSettled(names.map((name) => this.restoreQuery(name)));
    if (names.some((name) => this.queryClient.getQueryData([name]) === undefined)) return null;
    const rows = Object.fromEntries(tables.map((table) => [table, this.getRows(table)]));
    return [{ rows, deletions: [] }, ...this.getJournal().pages.map((page) => selectTables(page, tables))];
  }

  /** Empties every table, so that the next pull starts from the beginning. */
  clearTables(): void {
    for (const table of TABLE_NAMES) this.setQueryData(table, []);
    this.setQueryData('journal', EMPTY_JOURNAL);
  }

  addPages(newPages: readonly RowPage[], { cursor, version }: Pick<PullResponse, 'cursor' | 'version'>): void {
    if (cursor === this.getJournal().cursor) return;
    const pages = [...this.getJournal().pages, ...newPages.map((page) => selectTables(page, TABLE_NAMES))].filter(
      (page) => countRows(page) > 0,
    );
    const isJournalFull = pages.reduce((rowCount, page) => rowCount + countRows(page), 0) > MAX_JOURNAL_ROW_COUNT;
    if (isJournalFull) for (const table of TABLE_NAMES) this.mergeIntoTable(table, pages);
    this.setQueryData('journal', { cursor, version, pages: isJournalFull ? [] : pages });
  }

  /** Stores the changed queries in one transaction. Unlike the persister, it rejects when the write fails. */
  async saveChanges(): Promise<void> {
    if (this.unsavedNames.size === 0) return;
    const entries: [string, string][] = [];
    for (const name of this.unsavedNames) {
      await persistQueryClientSave({
        queryClient: this.queryClient,
        persister: this.createPersister(name, entries),
        buster: REPLICA_FORMAT_VERSION,
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.queryKey[0] === name },
      });
    }
    await this.storage.multiSet(entries);
    this.unsavedNames.clear();
  }

  private restoreQuery(name: QueryName): Promise<void> {
    return persistQueryClientRestore({
      queryClient: this.queryClient,
      persister: this.createPersister(name),
      buster: REPLICA_FORMAT_VERSION,
      // The default deletes a snapshot after 24 hours.
      maxAge: Infinity,
    });
  }

  private createPersister(name: QueryName, writtenEntries: [string, string][] = []): Persister {
    return createAsyncStoragePersister({
      key: getReplicaKey(this.professionalId, name),
      storage: {
        // The persister deletes a value whose read rejects, although the next launch may be able to read it.
        getItem: (key) => this.storage.getItem(key).catch(() => null),
        setItem: (key, value) => writtenEntries.push([key, value]),
        removeItem: (key) => this.storage.multiRemove([key]),
      },
    });
  }

  private mergeIntoTable(table: TableName, allPages: readonly RowPage[]): void {
    const pages = allPages.map((page) => selectTables(page, [table])).filter((page) => countRows(page) > 0);
    if (pages.length === 0) return;
    const rowsById = new Map(this.getRows(table).map((row) => [row.id, row]));
    for (const { rows, deletions } of pages) {
      for (const { id } of deletions) rowsById.delete(id);
      for (const row of rows[table] ?? []) rowsById.set(row.id, row);
    }
    this.setQueryData(table, Array.from(rowsById.values()));
  }

  private getRows(table: TableName): Row[] {
    return this.queryClient.getQueryData<Row[]>([table]) ?? [];
  }

  private setQueryData(name: QueryName, data: Row[] | Journal): void {
    this.queryClient.setQueryData([name], data);
    this.unsavedNames.add(name);
  }
}

function selectTables({ rows, deletions }: RowPage, tables: readonly TableName[]): RowPage {
  return {
    rows: Object.fromEntries(tables.filter((table) => rows[table]?.length).map((table) => [table, rows[table]])),
    deletions: deletions.filter(({ table }) => tables.includes(table)),
  };
}

function countRows({ rows, deletions }: RowPage): number {
  return Object.values(rows).reduce((rowCount, tableRows) => rowCount + tableRows.length, deletions.length);
}
