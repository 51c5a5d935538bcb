import { createStudent, fetchRows } from '../../../server/test/factories';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';

const server = setUpSyncServer();

async function restartWithUnreadableKey(phone, keySuffix) {
  const getItem = phone.storage.getItem.bind(phone.storage);
  phone.storage.getItem = (key) => (key.endsWith(keySuffix) ? Promise.reject(new Error('Read failed')) : getItem(key));
  await phone.restartApp();
  phone.storage.getItem = getItem;
}

test('an edit that cannot be stored is not shown', async () => {
  const phone = await server.startPhone(await server.createClient());
  phone.storage.shouldFailWrite = () => true;

  await expect(phone.enqueueStudent()).rejects.toThrow('Storage write failed');

  expect(phone.listRows('students')).toEqual([]);
});

test('a replica with a missing table is pulled again', async () => {
  const client = await server.createClient();
  await createStudent(client);
  const phone = await server.startPhone(client);
  await phone.storage.multiRemove([`account:${client.professionalId}:replica:students`]);

  await phone.restartApp();
  await phone.attemptSync();

  expect(phone.listRows('students')).toHaveLength(1);
});

test('a queue that is unreadable at launch is sent by the next cycle', async () => {
  const client = await server.createClient();
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  await phone.enqueueStudent();
  await restartWithUnreadableKey(phone, 'mutation-queue');

  phone.network.setConnected(true);
  await phone.attemptSync();

  expect(await fetchRows(client, 'students')).toHaveLength(1);
});

test('a table that is unreadable at one launch is restored at the next', async () => {
  const client = await server.createClient();
  await createStudent(client);
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  await restartWithUnreadableKey(phone, 'replica:students');

  await phone.restartApp();

  expect(phone.listRows('students')).toHaveLength(1);
});
