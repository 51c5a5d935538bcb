import type { Instant, Professional } from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';

/** A slow download holds its connection for minutes, so exports have their own pool and cannot exhaust the API's. */
export const EXPORT_POOL_SIZE = 3;

const BATCH_ROW_COUNT = 250;

/** One account's rows as they were at `exportedAt`. */
export type Snapshot = { database: Database; professional: Professional; exportedAt: Instant };

/** One file of the archive. */
export type ExportFile = { name: string; generateChunks(snapshot: Snapshot): AsyncIterable<string> };

/** Throws 429 while the export pool is exhausted, or the account has another snapshot open. */
export async function runSnapshotTransaction(
  services: Pick<Services, 'clock' | 'exportConnection'>,
  professional: Professional,
  readSnapshot: (snapshot: Snapshot) => Promise<void>,
): Promise<void> {
  const { pool } = services.exportConnection;
  if (pool.totalCount - pool.idleCount === EXPORT_POOL_SIZE) {
    throw new ApiError(429, 'rate_limited', `At most ${EXPORT_POOL_SIZE} exports can run concurrently`);
  }
  await services.exportConnection.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (database) => {
      const { rows } = await sql<{ isAcquired: boolean }>`
        select pg_try_advisory_xact_lock(hashtextextended(${`export:${professional.id}`}, 0)) as is_acquired
      `.execute(database);
      if (!rows[0]?.isAcquired) throw new ApiError(429, 'rate_limited', 'Another export of this account is running');
      await readSnapshot({ database, professional, exportedAt: services.clock.getNow() });
    });
}

/** Runs `query` once and reads it through a PostgreSQL cursor, so one batch is in memory at a time. */
export async function* readBatches<Row>({ database }: Snapshot, query: RawBuilder<Row>): AsyncGenerator<Row[]> {
  await sql`declare export_cursor no scroll cursor for ${query}`.execute(database);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from export_cursor`.execute(database);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close export_cursor`.execute(database);
}
