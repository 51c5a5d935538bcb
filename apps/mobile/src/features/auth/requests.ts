import type { AuthTokens } from '@tutor/domain';
import { hasErrorCode, NetworkError } from '../../api/errors';
import type { HttpClient } from '../../api/http-client';

type Credentials = { email: string; password: string };
type Application = Credentials & { code: string; name: string; timezone: string };

export function requestSignIn(httpClient: HttpClient, { email, password }: Credentials): Promise<AuthTokens> {
  return httpClient.sendRequest({ method: 'POST', path: '/v1/auth/sign-in', body: { email, password } });
}

/** An attempt whose response was lost has used the code and created the account, so its retry signs in. */
export async function requestSignUp(httpClient: HttpClient, application: Application): Promise<AuthTokens> {
  try {
    return await httpClient.sendRequest<AuthTokens>({ method: 'POST', path: '/v1/auth/sign-up', body: application });
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_code')) throw error;
    return requestSignIn(httpClient, application).catch((signInError: unknown) => {
      throw signInError instanceof NetworkError ? signInError : error;
    });
  }
}

export async function requestSignUpCode(httpClient: HttpClient, email: string): Promise<void> {
  await httpClient.sendRequest({ method: 'POST', path: '/v1/auth/sign-up-code', body: { email } });
}

export async function requestResetLink(httpClient: HttpClient, email: string): Promise<void> {
  await httpClient.sendRequest({ method: 'POST', path: '/v1/auth/forgot-password', body: { email } });
}
