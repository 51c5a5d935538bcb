import type { AccountScope, Database } from '../../database/schema';

type PushTokenTables = { pushTokens: { token: string; professionalId: string; refreshTokenId: string } };

/** A token belongs to the account that registered it last, and a device has one token. */
export async function savePushToken(scope: AccountScope, refreshTokenId: string, token: string): Promise<void> {
  const { database, professionalId } = scope;
  await database
    .withTables<PushTokenTables>()
    .with('replaced', (query) =>
      query.deleteFrom('pushTokens').where('refreshTokenId', '=', refreshTokenId).where('token', '!=', token),
    )
    .insertInto('pushTokens')
    .values({ token, professionalId, refreshTokenId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ professionalId, refreshTokenId }))
    .execute();
}

export async function listPushTokens({ database, professionalId }: AccountScope): Promise<string[]> {
  const rows = await database
    .withTables<PushTokenTables>()
    .selectFrom('pushTokens')
    .select('token')
    .where('professionalId', '=', professionalId)
    .execute();
  return rows.map(({ token }) => token);
}

export async function deletePushTokens(database: Database, tokens: readonly string[]): Promise<void> {
  if (tokens.length === 0) return;
  await database.withTables<PushTokenTables>().deleteFrom('pushTokens').where('token', 'in', tokens).execute();
}
