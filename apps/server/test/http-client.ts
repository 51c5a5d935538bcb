/** A JSON client for tests. Every method resolves to `{ status, headers, body }`, whatever the status. */
export function createHttpClient(baseUrl, account = {}) {
  let { accessToken } = account;

  async function sendRequest(method, path, body, headers = {}) {
    const response = await fetch(`${baseUrl}${path}`, {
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
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body = {}, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
    /** Call this after moving the server's clock past the access token's 15 minutes. */
    async refreshAccessToken() {
      const response = await sendRequest('POST', '/v1/auth/refresh', { refreshToken: account.refreshToken });
      accessToken = response.body.accessToken;
    },
  };
}
