import { addMinutes, RESET_LINK_LIFETIME_MIN } from '@tutor/domain';
import type { Services } from '../../services';
import { deleteFeedToken } from '../calendar-feed/repository';
import { getProfessionalId } from '../professionals/repository';
import { revokeUserTokens } from './auth-tokens';
import { buildResetLinkEmail, sendEmailInBackground } from './emails';
import { hashPassword } from './passwords';
import { limitEmailRequest } from './rate-limits';
import { deleteResetTokens, findUserByResetToken, insertResetToken, lockUnchangedUser, type User } from './repository';
import { generateSecret, hashSecret } from './secrets';

export const RESET_PAGE_PATH = '/reset-password';

export async function requestPasswordReset(services: Services, email: string, ipAddress: string): Promise<void> {
  const { database, clock, config } = services;
  await limitEmailRequest(services, email, ipAddress);
  const token = generateSecret();
  const expiresAt = addMinutes(clock.getNow(), RESET_LINK_LIFETIME_MIN);
  if (await insertResetToken(database, email, { tokenHash: hashSecret(token), expiresAt })) {
    sendEmailInBackground(services, buildResetLinkEmail(email, `${config.publicUrl}${RESET_PAGE_PATH}?token=${token}`));
  }
}

/** Does not consume `token`, because mail scanners open links before the recipient does. */
export function findResetUser({ database, clock }: Services, token: string): Promise<User | undefined> {
  return findUserByResetToken(database, hashSecret(token), clock.getNow());
}

/** Revokes every refresh token, reset link and calendar link. Resolves to false after a concurrent reset. */
export async function resetPassword(services: Services, user: User, password: string): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return services.database.transaction().execute(async (database) => {
    if (!(await lockUnchangedUser(database, user))) return false;
    await database.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await deleteResetTokens(database, user.id);
    await revokeUserTokens(database, user.id);
    await deleteFeedToken({ database, professionalId: await getProfessionalId(database, user.id) });
    return true;
  });
}
