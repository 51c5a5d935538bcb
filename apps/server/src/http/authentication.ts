import type { AccountStatus, Professional } from '@tutor/domain';
import type { Database } from '../database/schema';
import { ApiError } from './api-error';
import type { TokenClaims } from './tokens';

/** The caller of a request, read from the database for that request. */
export type Account = TokenClaims & { professional: Professional; syncVersion: number; syncEpoch: string };

export const APPROVED_ONLY: readonly AccountStatus[] = ['approved'];

/** Throws 401 when the device's refresh token was revoked, and 403 when the status is not in `allowedStatuses`. */
export async function authorizeAccount(
  database: Database,
  claims: TokenClaims,
  allowedStatuses: readonly AccountStatus[],
): Promise<Account> {
  const row = await database
    .selectFrom('refreshTokens')
    .innerJoin('users', 'users.id', 'refreshTokens.userId')
    .innerJoin('professionals', 'professionals.authUserId', 'users.id')
    .select([
      'professionals.id',
      'email',
      'name',
      'photoKey',
      'bio',
      'disciplines',
      'sessionTypes',
      'timezone',
      'status',
      'statusReason',
      'deletionRequestedAt',
      'professionals.createdAt',
      'syncVersion',
      'syncEpoch',
    ])
    .where('refreshTokens.id', '=', claims.refreshTokenId)
    .where('users.id', '=', claims.userId)
    .executeTakeFirst();
  if (!row) throw new ApiError(401, 'unauthenticated', 'The token was revoked');

  const { syncVersion, syncEpoch, ...professional } = row;
  const { status, statusReason } = professional;
  if (!allowedStatuses.includes(status)) {
    const message = `status must be ${allowedStatuses.join(' or ')}, received ${status}`;
    throw new ApiError(403, 'account_not_approved', message, { status, statusReason });
  }
  return { ...claims, professional, syncVersion, syncEpoch };
}
