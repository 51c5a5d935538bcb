import { createStudent } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { deliverRequest, dropRequest, respondWithError } from '../../test/sync/network-behaviours';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';

const server = setUpSyncServer();

test('a stopped engine starts no further request', async () => {
  const phone = await server.startPhone(await server.createClient());
  const { runSync, stopEngine } = phone.getEngine();
  phone.interceptPath('/v1/students', (sendRequest) => sendRequest().finally(stopEngine));

  await phone.enqueueStudent();
  await Promise.allSettled([runSync()]);

  expect(phone.network.requests.at(-1)).toBe('POST /v1/students');
});

test('a socket that receives nothing after a lost request is replaced', async () => {
  const client = await server.createClient();
  const phone = await server.startPhone(client);
  const [socket] = phone.network.sockets;
  socket.onmessage = null;
  phone.interceptPath('/v1/sync', dropRequest);
  await phone.attemptSync();
  phone.interceptPath('/v1/sync', deliverRequest);
  await phone.attemptSync();

  await createStudent(client, { name: 'Noah Kim' });

  expect(await waitUntil(() => phone.listRows('students')[0])).toMatchObject({ name: 'Noah Kim' });
});

test('a 500 after reconnecting is reported as a failure and not as offline', async () => {
  const phone = await server.startPhone(await server.createClient());
  phone.network.setConnected(false);
  await phone.attemptSync();
  phone.interceptPath('/v1/sync', respondWithError(500));

  phone.network.setConnected(true);
  await phone.attemptSync();

  expect(phone.getEngine().statusStore.getState()).toMatchObject({ isOnline: true, hasFailed: true });
});
