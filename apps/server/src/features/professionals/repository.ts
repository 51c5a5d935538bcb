import type { Selectable } from 'kysely';
import type { AccountScope, Database, DatabaseSchema } from '../../database/schema';

export function getProfessionalRow({
  database,
  professionalId,
}: AccountScope): Promise<Selectable<DatabaseSchema['professionals']>> {
  return database.selectFrom('professionals').selectAll().where('id', '=', professionalId).executeTakeFirstOrThrow();
}

export async function getProfessionalId(database: Database, userId: string): Promise<string> {
  const { id } = await database
    .selectFrom('professionals')
    .select('id')
    .where('authUserId', '=', userId)
    .executeTakeFirstOrThrow();
  return id;
}
