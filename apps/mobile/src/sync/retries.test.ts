import { deliverRequest, dropResponse, respondWithError } from '../../test/sync/network-behaviours';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';

const server = setUpSyncServer();

test('an app killed during a save and reopened 25 hours later creates exactly one row', async () => {
  const client = await server.createClient();
  const phone = await server.startPhone(client);
  phone.interceptPath('/v1/students', dropResponse);
  await phone.enqueueStudent();
  await phone.attemptSync();
  phone.interceptPath('/v1/students', deliverRequest);
  await server.call('setNow', '2027-01-13T09:00:00Z');

  await phone.restartApp();
  await phone.attemptSync();

  expect([phone.listRows('students').length, phone.getQueueState()]).toEqual([
    1,
    { pendingMutations: [], rejectedMutations: [], notices: [] },
  ]);
});

test.each([
  ['429', respondWithError(429)],
  ['503', respondWithError(503)],
  ['an HTML 404 from a proxy', () => new Response('<html>', { status: 404 })],
  ['JSON from a captive portal', () => Response.json({ version: 1 })],
])('keeps an entry unsent after repeatedly receiving %s', async (_description, createResponse) => {
  const phone = await server.startPhone(await server.createClient());
  phone.interceptPath('/v1/students', createResponse);
  await phone.enqueueStudent();

  await phone.attemptSyncRepeatedly(8);

  expect(phone.getQueueState().pendingMutations).toMatchObject([{ confirmedVersion: null }]);
});

test('rejects an entry at its fifth 500', async () => {
  const phone = await server.startPhone(await server.createClient());
  phone.interceptPath('/v1/students', respondWithError(500));
  await phone.enqueueStudent();

  await phone.attemptSyncRepeatedly(8);

  expect(phone.getQueueState().rejectedMutations).toMatchObject([{ mutation: { serverErrorCount: 4 } }]);
});
