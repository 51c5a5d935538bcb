import { fetchRows } from '../../../server/test/factories';
import { FakeStorage } from '../../test/adapters/fake-storage';
import releasedQueue from '../../test/sync/fixtures/mutation-queue-1.0.0.json';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { createMutationQueue } from './mutation-queue';

const server = setUpSyncServer();

test.each([
  ['students', { name: 'Mia Torres' }],
  ['packages', { name: 'Winter 10-pack', usedSessions: 1 }],
  ['sessions', { location: 'Court 5', status: 'completed' }],
  ['payments', { amount: '150.00' }],
  ['sessionRecords', { summary: 'Worked on the backhand.' }],
])('the %s that release 1.0.0 queued reach the server', async (table, expectedRow) => {
  const client = await server.createClient();
  const phone = await server.startPhone(client);
  await phone.storage.setItem(`account:${client.professionalId}:mutation-queue`, JSON.stringify(releasedQueue));
  await phone.restartApp();

  await phone.getEngine().runSync();

  expect(await fetchRows(client, table)).toMatchObject([expectedRow]);
});

test('a queue with an unknown format version cannot be updated', async () => {
  const storage = new FakeStorage();
  await storage.setItem('account:1:mutation-queue', '{"formatVersion":2,"state":{}}');

  const update = createMutationQueue(storage, '1').updateState((state) => ({ ...state, notices: [] }));

  await expect(update).rejects.toThrow('formatVersion of account:1:mutation-queue must be 1, received 2');
});
