import type { HttpClient } from '../../api/http-client';

export async function requestSignUpCode(httpClient: HttpClient, email: string): Promise<void> {
  await httpClient.sendRequest({ method: 'POST', path: '/v1/auth/sign-up-code', body: { email } });
}

export async function requestResetLink(httpClient: HttpClient, email: string): Promise<void> {
  await httpClient.sendRequest({ method: 'POST', path: '/v1/auth/forgot-password', body: { email } });
}
