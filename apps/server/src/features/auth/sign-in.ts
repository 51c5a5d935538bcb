import type { AuthTokens } from '@tutor/domain';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { issueAuthTokens } from './auth-tokens';
import { verifyPassword } from './passwords';
import { assertBelowRateLimits, consumeRateLimits, type RateCounter } from './rate-limits';
import { findUser, lockUnchangedUser, type User } from './repository';

type Credentials = { email: string; password: string };

export async function signIn(services: Services, credentials: Credentials, ipAddress: string): Promise<AuthTokens> {
  const user = await verifyCredentials(services, credentials, ipAddress);
  if (!user) throw createCredentialsError();
  return services.database.transaction().execute(async (database) => {
    // Without the lock, a sign-in with the old password could add a token after a reset has revoked them all.
    if (!(await lockUnchangedUser(database, user))) throw createCredentialsError();
    return issueAuthTokens({ ...services, database }, user.id);
  });
}

/** Resolves to null for an unknown email or a wrong password. Only those count toward the rate limits. */
export async function verifyCredentials(
  services: Services,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<User | null> {
  const user = await findUser(services.database, email);
  // The hash is part of the subject, so a password reset starts new counts.
  const accountSubject = [email, user?.passwordHash ?? ''];
  const counters: RateCounter[] = [
    { limitName: 'passwordFailuresPerAccountAndAddress', subject: [...accountSubject, ipAddress] },
    { limitName: 'passwordFailuresPerAddress', subject: [ipAddress] },
    { limitName: 'passwordFailuresPerAccount', subject: accountSubject },
  ];
  await assertBelowRateLimits(services, counters);

  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    await consumeRateLimits(services, counters);
    return null;
  }
  // Concurrent guesses all pass the first check. Past the limit, a correct one must answer 429 like the others.
  await assertBelowRateLimits(services, counters);
  return user;
}

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'Email or password incorrect');
}
