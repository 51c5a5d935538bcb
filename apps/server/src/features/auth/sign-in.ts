import type { AuthTokens } from '@tutor/domain';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { issueAuthTokens } from './auth-tokens';
import { verifyPassword } from './passwords';

export async function signIn(services: Services, input: { email: string; password: string }): Promise<AuthTokens> {
  const user = await services.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', input.email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, input.password);
  if (!user || !isPasswordCorrect) throw new ApiError(401, 'invalid_credentials', 'Email or password incorrect');
  return issueAuthTokens(services, user.id);
}
