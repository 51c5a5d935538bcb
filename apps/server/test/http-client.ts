type Headers = Record<string, string>;
type Tokens = { accessToken?: string; refreshToken?: string };

/** Node's `fetch`. jest-expo replaces the global with one that sends nothing, and Expo keeps it as `originalfetch`. */
export const nodeFetch = (globalThis as { originalfetch?: typeof fetch }).originalfetch ?? fetch;

/** A JSON client for tests. Every method resolves to `{ status, headers, body }`, whatever the status. */
export function createHttpClient<Account extends Tokens>(baseUrl: string, account = {} as Account) {
  let { accessToken } = account;

  async function sendRequest(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const response = await nodeFetch(`${baseUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  return {
    ...account,
    baseUrl,
    sendRequest,
    get: (path: string, headers?: Headers) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body: unknown = {}, headers?: Headers) => sendRequest('POST', path, body, headers),
    put: (path: string, body: unknown, headers?: Headers) => sendRequest('PUT', path, body, headers),
    patch: (path: string, body: unknown, headers?: Headers) => sendRequest('PATCH', path, body, headers),
    delete: (path: string, headers?: Headers) => sendRequest('DELETE', path, undefined, headers),
    /** Call this after moving the server's clock past the access token's 15 minutes. */
    async refreshAccessToken() {
      const response = await sendRequest('POST', '/v1/auth/refresh', { refreshToken: account.refreshToken });
      accessToken = response.body.accessToken;
    },
  };
}

export type TestClient = ReturnType<typeof createHttpClient>;
