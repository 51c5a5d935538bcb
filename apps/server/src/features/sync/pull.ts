import {
  getLocalDate,
  getPackageStatus,
  TABLE_NAMES,
  type PullResponse,
  type RowsByTable,
  type TableName,
} from '@tutor/domain';
import { sql } from 'kysely';
import { selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';
import type { Account } from '../../http/authentication';
import type { Services } from '../../services';
import { formatCursor, parseCursor } from './cursor';
import { findPage, getSyncVersion, listDeletions, type VersionRange } from './repository';

type Page = Pick<PullResponse, 'version' | 'hasMore' | 'rows' | 'deletions'>;

export async function pullChanges(services: Services, account: Account, cursor?: string): Promise<PullResponse> {
  const { professional } = account;
  const afterVersion = parseCursor(cursor, account);
  const page =
    afterVersion === account.syncVersion
      ? createEmptyPage(afterVersion)
      : await services.database
          .transaction()
          .setIsolationLevel('repeatable read')
          .execute((database) => readPage({ database, professionalId: professional.id }, afterVersion));

  // The API reports a package's status as of the response. The app computes it again for the current date.
  if (page.rows.packages.length > 0) {
    const today = getLocalDate(services.clock.getNow(), professional.timezone);
    page.rows.packages = page.rows.packages.map((row) => ({ ...row, status: getPackageStatus(row, today) }));
  }
  return { cursor: formatCursor(account.syncEpoch, page.version), professional, ...page };
}

function createEmptyPage(version: number): Page {
  const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, []])) as Record<TableName, never[]>;
  return { version, hasMore: false, rows, deletions: [] };
}

async function readPage(scope: AccountScope, afterVersion: number): Promise<Page> {
  const syncVersion = await getSyncVersion(scope);
  const { changedTables, isFull } = await findPage(scope, afterVersion);
  const lastVersion = isFull ? Math.max(...changedTables.map((table) => table.lastVersion)) : syncVersion;
  const range = { afterVersion, lastVersion };

  const page = { ...createEmptyPage(lastVersion), hasMore: lastVersion < syncVersion };
  const rowsByTable: Record<keyof RowsByTable, object[]> = page.rows;
  for (const { tableName } of changedTables) {
    if (tableName === 'deletedRows') page.deletions = await listDeletions(scope, range);
    else rowsByTable[tableName] = await listChangedRows(scope, tableName, range);
  }
  return page;
}

async function listChangedRows(scope: AccountScope, table: TableName, range: VersionRange): Promise<object[]> {
  const rows = await selectRows(scope, table, sql`version > ${range.afterVersion} and version <= ${range.lastVersion}`);
  return rows.map(({ professionalId, editedVersion, updatedByClientId, ...publicFields }) => publicFields);
}
