import type { AccountStatus, Professional } from '@tutor/domain';
import type { Database } from '../database/schema';
import { accountEmailSchema } from '../features/auth/schemas';
import { parseInput } from '../http/parse-input';

type ProfessionalFilter = { email?: string; status?: AccountStatus; hasDeletionRequest?: true };

/** The oldest account comes first. */
export function listProfessionals(database: Database, filter: ProfessionalFilter): Promise<Professional[]> {
  let query = database
    .selectFrom('professionals')
    .innerJoin('users', 'users.id', 'professionals.authUserId')
    .selectAll('professionals')
    .select('email')
    .orderBy('createdAt')
    .orderBy('email');
  if (filter.email) query = query.where('email', '=', filter.email);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.hasDeletionRequest) query = query.where('deletionRequestedAt', 'is not', null);
  return query.execute();
}

export async function getProfessionalByEmail(database: Database, emailArgument: string): Promise<Professional> {
  const email = parseInput(accountEmailSchema, emailArgument, 'email');
  const [professional] = await listProfessionals(database, { email });
  if (!professional) throw new Error(`No account has the email ${email}`);
  return professional;
}
