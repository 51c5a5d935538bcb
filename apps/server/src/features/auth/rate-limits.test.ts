import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

afterEach(() => server.services.pool.query('delete from rate_limits'));

test.each([
  ['refresh', 'tokenRequestsPerAddress', 6_000],
  ['refresh', 'refreshesPerAccount', 1_000],
  ['sign-out', 'tokenRequestsPerAddress', 6_000],
])('%s answers 429 once %s has reached %i', async (action, limitName, pointCount) => {
  const client = await server.createClient();
  await client.refreshAccessToken();
  await server.services.pool.query('update rate_limits set points = $1 where starts_with(key, $2)', [
    pointCount,
    limitName,
  ]);

  const response = await client.post(`/v1/auth/${action}`, { refreshToken: client.refreshToken });

  expect(response.status).toBe(429);
});
