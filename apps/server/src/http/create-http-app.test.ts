import { createHttpClient } from '../../test/http-client';
import { setUpTestServer } from '../../test/set-up-test-server';
import { createServer } from '../create-server';

const server = setUpTestServer();

test('a response has a request id and security headers', async () => {
  const { headers } = await server.createAnonymousClient().get('/health');

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('an unknown path answers with the error format', async () => {
  const response = await server.createAnonymousClient().get('/v1/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'route_not_found' } } });
});

test('a body over the size limit answers 413', async () => {
  const client = await server.createClient();

  const response = await client.post('/v1/students', { notes: 'a'.repeat(500_000) });

  expect(response).toMatchObject({ status: 413, body: { error: { message: 'body must be at most 500000 bytes' } } });
});

test('an address over the request rate answers 429', async () => {
  const limitedServer = await createServer({ ...server.config, maxRequestsPerMinute: 1 }, server.adapters);
  const client = createHttpClient(limitedServer.url);
  await client.get('/health');

  const response = await client.get('/health');

  await limitedServer.close();
  expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
});
