import { randomUUID } from 'node:crypto';
import { DEFAULT_SESSION_TYPES, type AccountStatus } from '@tutor/domain';
import { publishAccountEvent } from '../../database/account-events';
import { runWriteTransaction, type WriteServices } from '../../database/write-transaction';

type CreateProfessionalInput = { email: string; passwordHash: string; name: string; timezone: string };

/** Creates the user and its pending professional in one statement. */
export async function createProfessional(
  { database, clock }: WriteServices,
  { email, passwordHash, name, timezone }: CreateProfessionalInput,
): Promise<{ userId: string; professionalId: string }> {
  const userId = randomUUID();
  const professionalId = randomUUID();
  await database
    .with('createdUser', (query) => query.insertInto('users').values({ id: userId, email, passwordHash }))
    .insertInto('professionals')
    .values({
      id: professionalId,
      authUserId: userId,
      name,
      bio: '',
      disciplines: [],
      sessionTypes: [...DEFAULT_SESSION_TYPES],
      timezone,
      status: 'pending',
      createdAt: clock.getNow(),
    })
    .execute();
  return { userId, professionalId };
}

export async function setAccountStatus(
  services: WriteServices,
  professionalId: string,
  status: AccountStatus,
  statusReason: string | null = null,
): Promise<void> {
  await runWriteTransaction(services, { professionalId }, async ({ database }) => {
    await database
      .updateTable('professionals')
      .set({ status, statusReason })
      .where('id', '=', professionalId)
      .execute();
    await publishAccountEvent(database, { type: 'access_changed', professionalId });
  });
}
