/** Answers `methodAndPath`, such as "POST /v1/students", with 429, which the queue retries while it stays online. */
export function refuseRequests(phone, methodAndPath) {
  const headers = new Map([['X-Request-Id', 'test']]);
  const response = { status: 429, headers, json: async () => ({ error: { code: 'rate_limited' } }) };
  phone.adapters.network.interceptRequest = (sendRequest, { method, path }) =>
    `${method} ${path}` === methodAndPath ? response : sendRequest();
}

export function allowRequests(phone) {
  phone.adapters.network.interceptRequest = (sendRequest) => sendRequest();
}
