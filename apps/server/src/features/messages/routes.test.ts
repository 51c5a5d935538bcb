import { randomUUID } from 'node:crypto';
import { createSession, createStudent, fetchRow, fetchRows } from '../../../test/factories';
import { buildMessageBody, createMessage } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test("stores a message linked to its student's session", async () => {
  const client = await server.createClient();
  const session = await createSession(client);

  const message = await createMessage(client, { studentId: session.studentId, kind: 'plan', sessionId: session.id });

  expect(await fetchRow(client, 'messages', message.id)).toMatchObject({
    kind: 'plan',
    sessionId: session.id,
    videoId: null,
  });
});

test('an edit removes a link and keeps the body', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const message = await createMessage(client, { studentId: session.studentId, body: 'Serve', sessionId: session.id });

  await client.patch(`/v1/messages/${message.id}`, { sessionId: null });

  expect(await fetchRow(client, 'messages', message.id)).toMatchObject({ body: 'Serve', sessionId: null });
});

test('deletes a message', async () => {
  const client = await server.createClient();
  const message = await createMessage(client);

  await client.delete(`/v1/messages/${message.id}`);

  expect(await fetchRows(client, 'messages')).toEqual([]);
});

test("a new message cannot link another student's session", async () => {
  const client = await server.createClient();
  const session = await createSession(client);

  const response = await client.post('/v1/messages', await buildMessageBody(client, { sessionId: session.id }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field: 'sessionId' }] } } } });
});

test("an edit cannot link another student's session", async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const message = await createMessage(client);

  const response = await client.patch(`/v1/messages/${message.id}`, { sessionId: session.id });

  expect(response.status).toBe(400);
});

test('a message can still be edited after its session moved to another student', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const message = await createMessage(client, { studentId: session.studentId, sessionId: session.id });
  await client.patch(`/v1/sessions/${session.id}`, { studentId: (await createStudent(client)).id });

  const response = await client.patch(`/v1/messages/${message.id}`, { body: 'Corrected' });

  expect(response.status).toBe(200);
});

test.each([
  ['kind', 'memo'],
  ['body', ' '],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/messages', await buildMessageBody(client, { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test.each(['studentId', 'sessionId', 'videoId'])('answers 404 for an unknown %s', async (field) => {
  const client = await server.createClient();

  const response = await client.post('/v1/messages', await buildMessageBody(client, { [field]: randomUUID() }));

  expect(response.status).toBe(404);
});

test.each(['PATCH', 'DELETE'])("%s answers 404 for another professional's message", async (method) => {
  const message = await createMessage(await server.createClient());
  const client = await server.createClient();

  const response = await client.sendRequest(method, `/v1/messages/${message.id}`, {});

  expect(response.status).toBe(404);
});
