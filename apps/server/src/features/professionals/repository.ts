import type { Selectable } from 'kysely';
import type { AccountScope, DatabaseSchema } from '../../database/schema';

export function getProfessionalRow({
  database,
  professionalId,
}: AccountScope): Promise<Selectable<DatabaseSchema['professionals']>> {
  return database.selectFrom('professionals').selectAll().where('id', '=', professionalId).executeTakeFirstOrThrow();
}
