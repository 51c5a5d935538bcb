import type { Instant } from '@tutor/domain';
import type { Database, DatabaseSchema } from '../../database/schema';

export type User = DatabaseSchema['users'];

type SignUpCode = { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Instant };
type ResetToken = { tokenHash: string; userId: string; expiresAt: Instant };

type AuthTables = {
  signUpCodes: SignUpCode;
  passwordResetTokens: ResetToken;
  rateLimits: { key: string; points: number; expire: number | null };
};

export function findUser(database: Database, email: string): Promise<User | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Locks the row until the transaction ends. Resolves to false when the password has changed since `user` was read. */
export async function lockUnchangedUser(database: Database, user: User): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('passwordHash', '=', user.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

export async function replaceSignUpCode(database: Database, signUpCode: SignUpCode): Promise<void> {
  await database
    .withTables<AuthTables>()
    .insertInto('signUpCodes')
    .values(signUpCode)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(signUpCode))
    .execute();
}

/** Returns the code with the new count. One statement reads and counts, so concurrent attempts each get a number. */
export function incrementAttemptCount(database: Database, emailHash: string): Promise<SignUpCode | undefined> {
  return database
    .withTables<AuthTables>()
    .updateTable('signUpCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .returningAll()
    .executeTakeFirst();
}

/** Resolves to false when a concurrent request has already deleted the code. */
export async function deleteSignUpCode(database: Database, emailHash: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .withTables<AuthTables>()
    .deleteFrom('signUpCodes')
    .where('emailHash', '=', emailHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Resolves to false for an unknown `email`. Both cases run the same single statement. */
export async function insertResetToken(
  database: Database,
  email: string,
  { tokenHash, expiresAt }: Omit<ResetToken, 'userId'>,
): Promise<boolean> {
  const row = await database
    .withTables<AuthTables>()
    .insertInto('passwordResetTokens')
    .columns(['tokenHash', 'userId', 'expiresAt'])
    .expression(({ selectFrom, val }) =>
      selectFrom('users')
        .select([val(tokenHash).as('tokenHash'), 'id', val(expiresAt).as('expiresAt')])
        .where('email', '=', email),
    )
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}

export function findUserByResetToken(database: Database, tokenHash: string, now: Instant): Promise<User | undefined> {
  return database
    .withTables<AuthTables>()
    .selectFrom('passwordResetTokens')
    .innerJoin('users', 'users.id', 'passwordResetTokens.userId')
    .selectAll('users')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteResetTokens(database: Database, userId: string): Promise<void> {
  await database.withTables<AuthTables>().deleteFrom('passwordResetTokens').where('userId', '=', userId).execute();
}

export async function deleteExpiredCredentials(database: Database, now: Instant): Promise<void> {
  const authDatabase = database.withTables<AuthTables>();
  for (const table of ['signUpCodes', 'passwordResetTokens', 'refreshTokens'] as const) {
    await authDatabase.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // rate-limiter-flexible writes `expire` from the system clock and accepts no other.
  await authDatabase.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
}
