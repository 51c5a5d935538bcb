import { randomUUID } from 'node:crypto';
import { fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { runWriteTransaction } from '../../database/write-transaction';
import { createNotification } from './create-notification';
import { checkPushReceiptsJob, sendPushJob } from './push-jobs';
import { listPushTokens } from './push-tokens';

const CONTENT = { kind: 'operational', title: 'Courts closed', body: 'Until Monday', targetType: null, targetId: null };

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function createRegisteredClient(token = `ExponentPushToken[${randomUUID()}]`) {
  const client = await server.createClient();
  await client.put('/v1/me/push-token', { token });
  return { ...client, token };
}

async function findQueuedJob(searchText) {
  const query = 'select payload, run_at from graphile_worker._private_jobs where strpos(payload::text, $1) > 0';
  return (await server.services.pool.query(query, [searchText])).rows[0];
}

async function notifyAndSendPush({ professionalId }, pushExpiresAt) {
  await runWriteTransaction(server.services, { professionalId }, (transaction) =>
    createNotification(transaction, CONTENT, pushExpiresAt),
  );
  await sendPushJob.run(server.services, (await findQueuedJob(professionalId)).payload);
}

function listSentMessages({ token }) {
  return server.pushSender.sentMessages.filter(({ to }) => to === token);
}

function listStoredTokens({ professionalId }) {
  return listPushTokens({ database: server.services.database, professionalId });
}

test('pushes a notification with the seconds until it expires', async () => {
  const client = await createRegisteredClient();

  await notifyAndSendPush(client, '2027-01-12T09:00:00.000Z');

  expect(listSentMessages(client)).toMatchObject([{ title: 'Courts closed', body: 'Until Monday', ttlS: 3_600 }]);
});

test('does not send an expired push', async () => {
  const client = await createRegisteredClient();

  await notifyAndSendPush(client, '2027-01-12T07:59:00.000Z');

  expect(listSentMessages(client)).toEqual([]);
});

test('a failed push leaves the row', async () => {
  const client = await createRegisteredClient();
  jest.spyOn(server.pushSender, 'sendMessages').mockRejectedValue(new Error('Push service unreachable'));

  await Promise.allSettled([notifyAndSendPush(client)]);

  expect(await fetchRows(client, 'notifications')).toMatchObject([{ title: 'Courts closed' }]);
});

test('a token belongs to the account that registered it last', async () => {
  const firstClient = await createRegisteredClient();

  await createRegisteredClient(firstClient.token);

  expect(await listStoredTokens(firstClient)).toEqual([]);
});

test("a new token replaces the device's previous token", async () => {
  const client = await createRegisteredClient();

  await client.put('/v1/me/push-token', { token: 'ExponentPushToken[renewed]' });

  expect(await listStoredTokens(client)).toEqual(['ExponentPushToken[renewed]']);
});

test("signing out removes the device's token", async () => {
  const client = await createRegisteredClient();

  await client.post('/v1/auth/sign-out', { refreshToken: client.refreshToken });

  expect(await listStoredTokens(client)).toEqual([]);
});

test('removes a token that a ticket reports as unregistered', async () => {
  const client = await createRegisteredClient();
  jest.spyOn(server.pushSender, 'sendMessages').mockResolvedValue({ tickets: [], unregisteredTokens: [client.token] });

  await notifyAndSendPush(client);

  expect(await listStoredTokens(client)).toEqual([]);
});

test('checks receipts 15 minutes after sending', async () => {
  const client = await createRegisteredClient();

  await notifyAndSendPush(client);

  expect(await findQueuedJob(client.token)).toMatchObject({ run_at: '2027-01-12T08:15:00.000Z' });
});

test('removes a token that a receipt reports as unregistered', async () => {
  const client = await createRegisteredClient();
  await notifyAndSendPush(client);
  jest.spyOn(server.pushSender, 'fetchUnregisteredTokens').mockResolvedValue([client.token]);

  await checkPushReceiptsJob.run(server.services, (await findQueuedJob(client.token)).payload);

  expect(await listStoredTokens(client)).toEqual([]);
});
