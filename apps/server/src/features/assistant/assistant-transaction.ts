import { sql } from 'kysely';
import type { AccountScope } from '../../database/schema';

/** Serialises one professional's assistant writes across server processes. Never call the model inside it. */
export function runAssistantTransaction<Result>(
  { database, professionalId }: AccountScope,
  runStatements: (transaction: AccountScope) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('assistant'), hashtext(${professionalId}))`.execute(transaction);
    return runStatements({ database: transaction, professionalId });
  });
}
