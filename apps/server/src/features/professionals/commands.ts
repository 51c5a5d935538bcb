import { randomUUID } from 'node:crypto';
import { DEFAULT_SESSION_TYPES, type AccountStatus, type Professional } from '@tutor/domain';
import { publishAccountEvent } from '../../database/account-events';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/write-transaction';
import { createNotification } from '../notifications/create-notification';
import { getProfessionalRow } from './repository';

const STATUS_NOTIFICATIONS: Record<AccountStatus, { title: string; body: string }> = {
  pending: { title: 'Your account is under review', body: 'The app opens as soon as it is approved.' },
  approved: { title: 'Your account is approved', body: 'Your workspace is ready to use.' },
  rejected: { title: "Your application wasn't approved", body: 'You can update your profile in the app.' },
  suspended: { title: 'Your account is suspended', body: 'Your students and sessions are kept.' },
};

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

export async function updateProfessional(
  { database, professionalId }: WriteTransaction,
  fields: Partial<Omit<Professional, 'id' | 'email' | 'createdAt'>>,
): Promise<void> {
  if (Object.keys(fields).length === 0) return;
  await database.updateTable('professionals').set(fields).where('id', '=', professionalId).execute();
}

/** Repeating the current status replaces `statusReason` and creates no second notification. */
export async function setAccountStatus(
  services: WriteServices,
  professionalId: string,
  status: AccountStatus,
  statusReason: string | null = null,
): Promise<void> {
  await runWriteTransaction(services, { professionalId }, async (transaction) => {
    const { status: previousStatus } = await getProfessionalRow(transaction);
    await updateProfessional(transaction, { status, statusReason });
    if (status === previousStatus) return;
    const { title, body } = STATUS_NOTIFICATIONS[status];
    const content = { title, body: statusReason ?? body, targetType: null, targetId: null };
    await createNotification(transaction, { kind: 'approval', ...content });
    await publishAccountEvent(transaction.database, { type: 'access_changed', professionalId });
  });
}
