import { once } from 'node:events';
import { createStudent } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { connectSocket, openSocket } from '../../../test/socket-client';
import { setAccountStatus } from '../professionals/commands';

const server = setUpTestServer();

test('announces the version of a write', async () => {
  const client = await server.createClient();
  const { socket } = await connectSocket(client);

  const [[data]] = await Promise.all([once(socket, 'message'), createStudent(client)]);

  expect(JSON.parse(data)).toEqual({ type: 'version_changed', version: 1 });
});

test('closes with 4401 for an invalid token', async () => {
  const { closeCode } = await openSocket({ baseUrl: server.url, accessToken: 'invalid' });

  expect(await closeCode).toBe(4401);
});

test('closes with 4403 for a pending account', async () => {
  const { closeCode } = await openSocket(await server.createClient({ status: 'pending' }));

  expect(await closeCode).toBe(4403);
});

test('closes with 1009 for a message over the size limit', async () => {
  const { closeCode } = await openSocket({ baseUrl: server.url, accessToken: 'a'.repeat(5_000) });

  expect(await closeCode).toBe(1009);
});

test('closes when the account is suspended', async () => {
  const client = await server.createClient();
  const { closeCode } = await connectSocket(client);

  await setAccountStatus(server.services, client.professionalId, 'suspended', 'Expired certificate');

  expect(await closeCode).toBe(4403);
});

test('closes when the device signs out', async () => {
  const client = await server.createClient();
  const { closeCode } = await connectSocket(client);

  await client.post('/v1/auth/sign-out', { refreshToken: client.refreshToken });

  expect(await closeCode).toBe(4401);
});
