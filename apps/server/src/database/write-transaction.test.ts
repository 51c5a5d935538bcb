import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

test('a repeated Idempotency-Key returns the first response', async () => {
  const client = await server.createClient();
  const body = { id: randomUUID(), name: 'Mia' };
  const postStudent = () => client.post('/v1/students', body, { 'Idempotency-Key': 'key-1' });

  const responses = await Promise.all([postStudent(), postStudent()]);

  expect(responses).toMatchObject([
    { status: 201, body: { version: 1 } },
    { status: 201, body: { version: 1 } },
  ]);
});

test('a refused write does not change the version', async () => {
  const client = await server.createClient();

  await client.patch(`/v1/students/${randomUUID()}`, { level: 'Beginner' });

  expect((await client.get('/v1/sync')).body.version).toBe(0);
});
