import { countStatuses } from '../../../test/auth-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const requestDeletion = (client, password = client.password) => client.post('/v1/me/deletion-request', { password });
const fetchRequestTime = async (client) => (await client.get('/v1/me')).body.deletionRequestedAt;

test.each(['pending', 'approved', 'rejected', 'suspended'])(
  'records the request when the status is %s',
  async (status) => {
    const client = await server.createClient({ status });

    await requestDeletion(client);

    expect(await fetchRequestTime(client)).toBe('2027-01-12T08:00:00.000Z');
  },
);

test('keeps the time of the first request', async () => {
  const client = await server.createClient();
  await requestDeletion(client);
  server.clock.setNow('2027-01-12T08:05:00Z');

  await requestDeletion(client);

  expect(await fetchRequestTime(client)).toBe('2027-01-12T08:00:00.000Z');
});

test('refuses an incorrect password', async () => {
  const client = await server.createClient();

  const response = await requestDeletion(client, 'incorrect');

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_password' } } });
});

test('limits incorrect passwords like sign-in does', async () => {
  const client = await server.createClient();

  expect(await countStatuses(11, () => requestDeletion(client, 'incorrect'))).toEqual({ 400: 10, 429: 1 });
});

test('withdraws the request of a suspended account', async () => {
  const client = await server.createClient({ status: 'suspended' });
  await requestDeletion(client);

  await client.delete('/v1/me/deletion-request');

  expect(await fetchRequestTime(client)).toBeNull();
});
