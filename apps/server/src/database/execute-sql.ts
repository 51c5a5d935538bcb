import { CompiledQuery } from 'kysely';
import type { Database } from './schema';

/** For the fixed statements that every request or write runs: building a query each time costs as much as sending it. */
export async function executeSql<Row>(database: Database, sqlText: string, parameters: unknown[]): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(sqlText, parameters))).rows;
}
