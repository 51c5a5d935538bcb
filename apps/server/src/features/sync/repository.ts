import { TABLE_NAMES, type RowReference, type TableName } from '@tutor/domain';
import { sql } from 'kysely';
import type { AccountScope } from '../../database/schema';

const PAGE_ROW_COUNT = 1_000;

export type VersionRange = { afterVersion: number; lastVersion: number };

type ChangedTable = { tableName: TableName | 'deletedRows'; lastVersion: number; rowCount: number };

/** Returns the tables that have rows in the page after `afterVersion`. `with ties` keeps a version on one page. */
export async function findPage(
  { database, professionalId }: AccountScope,
  afterVersion: number,
): Promise<{ changedTables: ChangedTable[]; isFull: boolean }> {
  const versionQueries = [...TABLE_NAMES, 'deletedRows'].map(
    (table) => sql`(
      select ${sql.lit(table)} as table_name, version from ${sql.table(table)}
      where professional_id = ${professionalId} and version > ${afterVersion}
      order by version limit ${sql.lit(PAGE_ROW_COUNT)}
    )`,
  );
  const { rows: changedTables } = await sql<ChangedTable>`
    select table_name, max(version) as last_version, count(*) as row_count
    from (
      ${sql.join(versionQueries, sql` union all `)}
      order by version fetch first ${sql.lit(PAGE_ROW_COUNT)} rows with ties
    ) as page
    group by table_name
  `.execute(database);
  const rowCount = changedTables.reduce((total, table) => total + table.rowCount, 0);
  return { changedTables, isFull: rowCount >= PAGE_ROW_COUNT };
}

export function listDeletions(
  { database, professionalId }: AccountScope,
  range: VersionRange,
): Promise<RowReference[]> {
  return database
    .selectFrom('deletedRows')
    .select(['tableName as table', 'rowId as id'])
    .where('professionalId', '=', professionalId)
    .where('version', '>', range.afterVersion)
    .where('version', '<=', range.lastVersion)
    .execute();
}

export async function getSyncVersion({ database, professionalId }: AccountScope): Promise<number> {
  const { syncVersion } = await database
    .selectFrom('professionals')
    .select('syncVersion')
    .where('id', '=', professionalId)
    .executeTakeFirstOrThrow();
  return syncVersion;
}
