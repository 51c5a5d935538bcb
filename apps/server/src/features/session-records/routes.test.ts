import { createSession, fetchRow, fetchRows } from '../../../test/factories';
import { buildRecordBody, createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('stores a record with trimmed text and null for omitted fields', async () => {
  const client = await server.createClient();

  const record = await createRecord(client, { summary: ' Backhand ', nextSteps: 'Shadow swings', private: true });

  expect(await fetchRow(client, 'sessionRecords', record.id)).toMatchObject({
    summary: 'Backhand',
    goals: null,
    nextSteps: 'Shadow swings',
    private: true,
  });
});

test('a session can have several records', async () => {
  const client = await server.createClient();
  const { sessionId } = await createRecord(client);

  await createRecord(client, { sessionId });

  expect(await fetchRows(client, 'sessionRecords')).toHaveLength(2);
});

test('editing the summary keeps a record private', async () => {
  const client = await server.createClient();
  const record = await createRecord(client, { private: true });

  await client.patch(`/v1/session-records/${record.id}`, { summary: 'Volleys' });

  expect(await fetchRow(client, 'sessionRecords', record.id)).toMatchObject({ summary: 'Volleys', private: true });
});

test('deletes a record', async () => {
  const client = await server.createClient();
  const record = await createRecord(client);

  await client.delete(`/v1/session-records/${record.id}`);

  expect(await fetchRows(client, 'sessionRecords')).toEqual([]);
});

test.each([
  ['summary', ' '],
  ['goals', 'a\0b'],
  ['nextSteps', 'a'.repeat(10_001)],
  ['private', 'yes'],
])('answers 400 naming an invalid %s', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/session-records', await buildRecordBody(client, { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test("answers 404 for another professional's session", async () => {
  const session = await createSession(await server.createClient());
  const client = await server.createClient();

  const response = await client.post('/v1/session-records', await buildRecordBody(client, { sessionId: session.id }));

  expect(response.status).toBe(404);
});

test.each(['PATCH', 'DELETE'])("%s answers 404 for another professional's record", async (method) => {
  const record = await createRecord(await server.createClient());
  const client = await server.createClient();

  const response = await client.sendRequest(method, `/v1/session-records/${record.id}`, {});

  expect(response.status).toBe(404);
});
