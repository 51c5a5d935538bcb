import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { connectDatabase } from './connection';

/** Applies the files in `migrations/` in name order. Several processes may call this at the same time. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const { database, pool } = connectDatabase(databaseUrl, logger);
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: path.join(__dirname, 'migrations') });
  const lockConnection = await pool.connect();
  try {
    // graphile-worker does not lock while it creates its schema. Closing the connection releases the lock.
    await lockConnection.query(`select pg_advisory_lock(hashtext('migrate'))`);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error as Error;
  } finally {
    lockConnection.release();
    await pool.end();
  }
}
