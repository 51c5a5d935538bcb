import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './schema';

export const CONNECTION_TIMEOUT_MS = 5_000;
const DEFAULT_POOL_SIZE = 10;

export function createPool(config: PoolConfig, logger: Logger): Pool {
  const pool = new Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true, ...config });
  // Without these listeners, a connection that PostgreSQL terminates ends the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export type DatabaseConnection = { database: Database; pool: Pool };

export function connectDatabase(databaseUrl: string, logger: Logger, poolSize = DEFAULT_POOL_SIZE): DatabaseConnection {
  const pool = createPool({ connectionString: databaseUrl, max: poolSize, types: createTypeParsers() }, logger);
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}

/** Parses columns into the domain's types. By default pg reads a `date` as local midnight and a `bigint` as text. */
function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, TIME, TIMESTAMPTZ } = types.builtins;
  const parsers = new TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIME, (text) => text.slice(0, 5));
  parsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}
