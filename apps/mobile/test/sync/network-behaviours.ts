// Values for `FakeNetwork.interceptRequest`.

export function deliverRequest(sendRequest) {
  return sendRequest();
}

export function dropRequest() {
  return Promise.reject(new Error('Request lost'));
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new Error('Response lost');
}

export async function duplicateRequest(sendRequest) {
  const [, secondResponse] = await Promise.all([sendRequest(), sendRequest()]);
  return secondResponse;
}

export function respondWithError(status) {
  const body = { error: { code: 'test', message: '', details: {} } };
  return () => Response.json(body, { status, headers: { 'X-Request-Id': '1' } });
}
