import { sql } from 'kysely';
import { askAssistant, askConcurrently, TURNS_PATH } from '../../../test/assistant-requests';
import { createHttpClient } from '../../../test/http-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createServer } from '../../create-server';

const server = setUpTestServer();

async function advanceClock(client, now) {
  server.clock.setNow(now);
  await client.refreshAccessToken();
}

function countStatuses(responses) {
  const countStatus = (expectedStatus) => responses.filter(({ status }) => status === expectedStatus).length;
  return { 201: countStatus(201), 429: countStatus(429) };
}

afterEach(() => jest.restoreAllMocks());

test('the 31st request in an hour answers 429', async () => {
  const client = await server.createClient();
  await askConcurrently(client, 30);

  const response = await askAssistant(client);

  expect(response).toMatchObject({ status: 429, body: { error: { code: 'assistant_rate_limited' } } });
});

test('exactly 30 of 50 concurrent requests to two servers succeed', async () => {
  const client = await server.createClient();
  const secondServer = await createServer(server.config, server.adapters);
  const secondClient = createHttpClient(secondServer.url, { accessToken: client.accessToken });

  const responses = await Promise.all([askConcurrently(client, 25), askConcurrently(secondClient, 25)]);
  await secondServer.close();

  expect(countStatuses(responses.flat())).toEqual({ 201: 30, 429: 20 });
});

test('a request stops counting one hour after it was made', async () => {
  const client = await server.createClient();
  await askConcurrently(client, 2);
  await advanceClock(client, '2027-01-12T08:59:00Z');
  await askConcurrently(client, 28);
  await advanceClock(client, '2027-01-12T09:00:00Z');

  const responses = await askConcurrently(client, 5);

  expect(countStatuses(responses)).toEqual({ 201: 2, 429: 3 });
});

test.each([
  ['a failed provider call', (provider) => provider.enqueueFailure()],
  ['an unusable reply', (provider) => provider.enqueueReply('{"dates":')],
])('%s is not counted', async (_description, breakNextReply) => {
  const client = await server.createClient();
  await askConcurrently(client, 29);
  breakNextReply(server.assistantProvider);
  await askAssistant(client);

  const response = await askAssistant(client);

  expect(response.status).toBe(201);
});

test('clearing the history does not reset the limit', async () => {
  const client = await server.createClient();
  await askConcurrently(client, 30);
  await client.delete(TURNS_PATH);

  const response = await askAssistant(client);

  expect(response.status).toBe(429);
});

test("another professional's requests are not counted", async () => {
  await askConcurrently(await server.createClient(), 30);

  const response = await askAssistant(await server.createClient());

  expect(response.status).toBe(201);
});

test('no transaction is open while the model runs', async () => {
  const client = await server.createClient();
  jest.spyOn(server.assistantProvider, 'complete').mockImplementation(async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'
    `.execute(server.services.database);
    return `Open transactions: ${rows.length}`;
  });

  const response = await askAssistant(client);

  expect(response.body.assistantTurn.content).toBe('Open transactions: 0');
});
