import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY, type AuthTokens } from '@tutor/domain';
import { publishAccountEvent } from '../../database/account-events';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { ACCESS_PURPOSE, signToken } from '../../http/tokens';
import type { Services } from '../../services';
import { consumeRateLimits } from './rate-limits';
import { generateSecret, hashSecret } from './secrets';

const REFRESH_TOKEN_LIFETIME_MIN = 90 * MINUTES_PER_DAY;

export async function issueAuthTokens(services: Services, userId: string): Promise<AuthTokens> {
  const refreshTokenId = randomUUID();
  const refreshToken = generateSecret();
  const expiresAt = addMinutes(services.clock.getNow(), REFRESH_TOKEN_LIFETIME_MIN);
  await services.database
    .insertInto('refreshTokens')
    .values({ id: refreshTokenId, userId, tokenHash: hashSecret(refreshToken), expiresAt })
    .execute();
  return { accessToken: await signToken(services, ACCESS_PURPOSE, { userId, refreshTokenId }), refreshToken };
}

/** The refresh token is not rotated, so a response lost on a weak connection cannot sign the device out. */
export async function refreshAuthTokens(services: Services, refreshToken: string): Promise<AuthTokens> {
  const now = services.clock.getNow();
  const claims = await services.database
    .updateTable('refreshTokens')
    .set({ expiresAt: addMinutes(now, REFRESH_TOKEN_LIFETIME_MIN) })
    .where('tokenHash', '=', hashSecret(refreshToken))
    .where('expiresAt', '>', now)
    .returning(['id as refreshTokenId', 'userId'])
    .executeTakeFirstOrThrow(() => new ApiError(401, 'unauthenticated', 'refreshToken is revoked or expired'));
  await consumeRateLimits(services, [{ limitName: 'refreshesPerAccount', subject: [claims.userId] }]);
  return { accessToken: await signToken(services, ACCESS_PURPOSE, claims), refreshToken };
}

export function revokeRefreshToken({ database }: Services, refreshToken: string): Promise<void> {
  const tokenHash = hashSecret(refreshToken);
  return database.transaction().execute((transaction) => deleteRefreshTokens(transaction, 'tokenHash', tokenHash));
}

export function revokeUserTokens(database: Database, userId: string): Promise<void> {
  return deleteRefreshTokens(database, 'userId', userId);
}

/** Also ends each device's access token, signed URLs, socket and push token, which all refer to its row. */
async function deleteRefreshTokens(database: Database, column: 'tokenHash' | 'userId', value: string): Promise<void> {
  const revoked = await database
    .deleteFrom('refreshTokens')
    .using('professionals')
    .whereRef('professionals.authUserId', '=', 'refreshTokens.userId')
    .where(column, '=', value)
    .returning('professionals.id as professionalId')
    .executeTakeFirst();
  if (revoked) await publishAccountEvent(database, { type: 'access_changed', ...revoked });
}
