import { randomUUID } from 'node:crypto';
import { insertRow } from '@tutor/domain';
import { createSession, createStudent, fetchRows } from '../../../test/factories';
import { createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { saveChanges } from '../../database/save-changes';
import { runWriteTransaction } from '../../database/write-transaction';
import { getTurnPage } from './turn-repository';

const server = setUpTestServer();
const TURNS_PATH = '/v1/assistant/turns';
const TIME_REQUEST = { content: 'Find an hour on Thursday afternoon' };

function askAssistant(client, fields) {
  return client.post(TURNS_PATH, { content: 'Summarize', ...fields });
}

function saveRow({ professionalId }, table, fields) {
  return runWriteTransaction(server.services, { professionalId }, (transaction) =>
    saveChanges(transaction, insertRow(table, { id: randomUUID(), ...fields })),
  );
}

describe('asking', () => {
  test('answers 201 with both turns, and a session implies its student', async () => {
    const client = await server.createClient();
    const session = await createSession(client);
    server.assistantProvider.enqueueReply('Good session');

    const response = await askAssistant(client, { contextSessionId: session.id });

    expect(response).toMatchObject({
      status: 201,
      body: {
        userTurn: { role: 'user', content: 'Summarize' },
        assistantTurn: { role: 'assistant', content: 'Good session', contextStudentId: session.studentId },
      },
    });
  });

  test('answers 503 when the provider fails', async () => {
    server.assistantProvider.enqueueFailure();

    const response = await askAssistant(await server.createClient());

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'assistant_unavailable' } } });
  });

  test.each([
    ['blank', ' '],
    ['above the length limit', 'a'.repeat(10_001)],
    ['text with NUL', 'a\0b'],
  ])('answers 400 when content is %s', async (_description, content) => {
    const response = await askAssistant(await server.createClient(), { content });

    expect(response.status).toBe(400);
  });

  test('answers 400 when the session belongs to another student', async () => {
    const client = await server.createClient();
    const session = await createSession(client);
    const otherStudent = await createStudent(client);

    const response = await askAssistant(client, { contextStudentId: otherStudent.id, contextSessionId: session.id });

    expect(response.status).toBe(400);
  });

  test.each([
    ['contextStudentId', 'studentId'],
    ['contextSessionId', 'id'],
  ])("answers 404 for another professional's %s", async (field, sessionField) => {
    const session = await createSession(await server.createClient());

    const response = await askAssistant(await server.createClient(), { [field]: session[sessionField] });

    expect(response.status).toBe(404);
  });
});

describe('a request for times', () => {
  test("returns the starts inside the hours that avoid sessions and time off, in the professional's zone", async () => {
    const client = await server.createClient({ timezone: 'America/New_York' });
    await saveRow(client, 'availabilitySlots', { weekday: 4, startTime: '09:00', endTime: '16:30' });
    await saveRow(client, 'availabilityExceptions', {
      date: '2027-01-14',
      allDay: false,
      startTime: '12:00',
      endTime: '13:30',
    });
    await createSession(client, { startsAt: '2027-01-14T14:00:00-05:00' });

    const response = await askAssistant(client, TIME_REQUEST);

    expect(response.body.assistantTurn.proposal).toEqual({
      dates: ['2027-01-14'],
      timeOfDay: 'afternoon',
      durationMin: 60,
      freeStarts: ['2027-01-14T20:00:00.000Z', '2027-01-14T20:30:00.000Z'],
    });
  });

  test("answers in words, not with the model's JSON", async () => {
    const response = await askAssistant(await server.createClient(), TIME_REQUEST);

    expect(response.body.assistantTurn.content).toBe('Looked for 60 min in the afternoon on Thu, Jan 14.');
  });

  test('books nothing', async () => {
    const client = await server.createClient();
    const student = await createStudent(client);

    await askAssistant(client, { ...TIME_REQUEST, contextStudentId: student.id });

    expect(await fetchRows(client, 'sessions')).toEqual([]);
  });
});

describe('the history', () => {
  test('lists the newest turn first', async () => {
    const client = await server.createClient();
    const { userTurn, assistantTurn } = (await askAssistant(client, TIME_REQUEST)).body;

    const response = await client.get(TURNS_PATH);

    expect(response.body).toEqual({ turns: [assistantTurn, userTurn], nextCursor: null });
  });

  test('continues after 30 turns from the cursor', async () => {
    const client = await server.createClient();
    await askAssistant(client, { content: 'Oldest' });
    await Promise.all(Array.from({ length: 15 }, () => askAssistant(client)));
    const { nextCursor } = (await client.get(TURNS_PATH)).body;

    const response = await client.get(`${TURNS_PATH}?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ turns: [{ role: 'assistant' }, { content: 'Oldest' }], nextCursor: null });
  });

  test('answers 404 for an unknown cursor', async () => {
    const response = await (await server.createClient()).get(`${TURNS_PATH}?cursor=${randomUUID()}`);

    expect(response.status).toBe(404);
  });

  test('omits a prompt that got no answer', async () => {
    const client = await server.createClient();
    server.assistantProvider.enqueueFailure();
    await askAssistant(client);

    const response = await client.get(TURNS_PATH);

    expect(response.body.turns).toEqual([]);
  });

  test("omits another professional's turns", async () => {
    await askAssistant(await server.createClient());

    const response = await (await server.createClient()).get(TURNS_PATH);

    expect(response.body.turns).toEqual([]);
  });

  test('is empty after it is cleared', async () => {
    const client = await server.createClient();
    await askAssistant(client);

    await client.delete(TURNS_PATH);

    expect((await client.get(TURNS_PATH)).body.turns).toEqual([]);
  });

  test('is kept when another professional clears theirs', async () => {
    const client = await server.createClient();
    await askAssistant(client);

    await (await server.createClient()).delete(TURNS_PATH);

    expect((await client.get(TURNS_PATH)).body.turns).toHaveLength(2);
  });

  test('is erased with an account that has records', async () => {
    const { database } = server.services;
    const client = await server.createClient();
    const record = await createRecord(client);
    await askAssistant(client, { contextSessionId: record.sessionId });

    await database.deleteFrom('users').where('id', '=', client.userId).execute();

    expect((await getTurnPage({ database, professionalId: client.professionalId })).turns).toEqual([]);
  });
});
