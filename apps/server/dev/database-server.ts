import { randomBytes } from 'node:crypto';
import path from 'node:path';
import dotenv from 'dotenv';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { DEFAULT_DATABASE_URL } from '../src/admin/default-database-url';

/** The database address for development and tests. */
export function getDevDatabaseUrl(): string {
  dotenv.config({ path: path.join(__dirname, '../../../.env'), quiet: true });
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function queryServer(databaseUrl: string, text: string, values?: string[]): Promise<QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Ends the process with one line when PostgreSQL does not accept a connection. */
export async function requireDatabaseServer(databaseUrl: string): Promise<void> {
  try {
    await queryServer(databaseUrl, 'select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`);
    process.exit(1);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(databaseUrl, 'select 1 from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await queryServer(databaseUrl, `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
}

/** Returns the address of a new, empty database on the development server. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `tutor_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(databaseUrl, `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} (force)`);
}
