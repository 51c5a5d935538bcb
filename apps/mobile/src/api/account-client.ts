import type { AuthTokens, Professional } from '@tutor/domain';
import { hasErrorCode } from './errors';
import type { ApiRequest, HttpClient } from './http-client';

export type AccountClient = Pick<HttpClient, 'sendRequest'> & { getAccessToken(): Promise<string> };

type StatusFields = Pick<Professional, 'status' | 'statusReason'>;

type AccountClientOptions = {
  httpClient: HttpClient;
  refreshToken: string;
  accessToken?: string;
  onRefreshRefused: () => Promise<void>;
  onStatusRefused: (statusFields: StatusFields) => Promise<void>;
};

/** A client belongs to one sign-in, so a late request can never be sent with the next account's token. */
export function createAccountClient(options: AccountClientOptions): AccountClient {
  const { httpClient, refreshToken, onRefreshRefused, onStatusRefused } = options;
  let { accessToken } = options;

  async function refreshAccessToken(): Promise<string> {
    try {
      const request = { method: 'POST', path: '/v1/auth/refresh', body: { refreshToken } } as const;
      accessToken = (await httpClient.sendRequest<AuthTokens>(request)).accessToken;
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) await onRefreshRefused();
      throw error;
    }
  }

  async function getAccessToken(): Promise<string> {
    return accessToken ?? refreshAccessToken();
  }

  async function sendWithToken<Body>(request: ApiRequest, token: string): Promise<Body> {
    try {
      const headers = { ...request.headers, Authorization: `Bearer ${token}` };
      return await httpClient.sendRequest<Body>({ ...request, headers });
    } catch (error) {
      if (hasErrorCode(error, 'account_not_approved')) await onStatusRefused(error.details as StatusFields);
      throw error;
    }
  }

  return {
    getAccessToken,
    async sendRequest<Body>(request: ApiRequest) {
      const token = await getAccessToken();
      try {
        return await sendWithToken<Body>(request, token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
        return sendWithToken<Body>(request, await refreshAccessToken());
      }
    },
  };
}
