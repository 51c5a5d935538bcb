import type { AccountStatus, Professional } from '@tutor/domain';
import { executeSql } from '../database/execute-sql';
import type { Database } from '../database/schema';
import { ApiError } from './api-error';
import type { TokenClaims } from './tokens';

/** The caller of a request, read from the database for that request. */
export type Account = TokenClaims & { professional: Professional; syncVersion: number; syncEpoch: string };

export const APPROVED_ONLY: readonly AccountStatus[] = ['approved'];

type AccountRow = Professional & Pick<Account, 'syncVersion' | 'syncEpoch'>;

const ACCOUNT_SQL = `
  select professionals.id, email, name, photo_key, bio, disciplines, session_types, timezone, status, status_reason,
    deletion_requested_at, professionals.created_at, sync_version, sync_epoch
  from refresh_tokens
  join users on users.id = refresh_tokens.user_id
  join professionals on professionals.auth_user_id = users.id
  where refresh_tokens.id = $1 and users.id = $2`;

/** Throws 401 when the device's refresh token was revoked, and 403 when the status is not in `allowedStatuses`. */
export async function authorizeAccount(
  database: Database,
  claims: TokenClaims,
  allowedStatuses: readonly AccountStatus[],
): Promise<Account> {
  const [row] = await executeSql<AccountRow>(database, ACCOUNT_SQL, [claims.refreshTokenId, claims.userId]);
  if (!row) throw new ApiError(401, 'unauthenticated', 'The token was revoked');

  const { syncVersion, syncEpoch, ...professional } = row;
  const { status, statusReason } = professional;
  if (!allowedStatuses.includes(status)) {
    const message = `status must be ${allowedStatuses.join(' or ')}, received ${status}`;
    throw new ApiError(403, 'account_not_approved', message, { status, statusReason });
  }
  return { ...claims, professional, syncVersion, syncEpoch };
}
