import { createSession, createStudent } from '../../../test/factories';
import { buildCompletion, setUpModelServer } from '../../../test/model-server';
import { createMessage, createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createOpenAiAssistantProvider } from '../../adapters/openai-assistant-provider';

const modelServer = setUpModelServer();
const server = setUpTestServer(() => ({
  assistantProvider: createOpenAiAssistantProvider({ url: modelServer.url, model: 'coach-8b' }),
}));

/** Asks the assistant and returns the request that reached the model server. */
async function captureModelRequest(client, fields = {}) {
  const response = await client.post('/v1/assistant/turns', { content: 'Summarize', ...fields });
  expect(response.status).toBe(201);
  return modelServer.requests.at(-1);
}

async function createStudentWithRecord(studentFields) {
  const client = await server.createClient();
  const student = await createStudent(client, studentFields);
  const session = await createSession(client, { studentId: student.id, location: 'Court 7' });
  const record = await createRecord(client, { sessionId: session.id, summary: 'Backhand drills' });
  return { client, student, session, record, context: { contextStudentId: student.id } };
}

function listChatTexts(modelRequest) {
  return modelRequest.body.messages.slice(1).map(({ content }) => content);
}

describe('student context', () => {
  test('contains the name, level, goals, notes and records', async () => {
    const { client, context } = await createStudentWithRecord({ level: 'U14', goals: 'Regionals', notes: 'Lefty' });

    const { body } = await captureModelRequest(client, context);

    expect(JSON.parse(body.messages[0].content.split('\n').at(-1))).toEqual({
      student: { name: 'Mia Torres', level: 'U14', goals: 'Regionals', notes: 'Lefty' },
      records: [{ date: '2027-01-12', summary: 'Backhand drills', goals: null, nextSteps: null }],
    });
  });

  test('contains no contact details', async () => {
    const { client, context } = await createStudentWithRecord({
      email: 'mia@example.com',
      phone: '555 0101',
      guardianName: 'Carmen',
      guardianEmail: 'guardian@example.com',
      guardianPhone: '555 0102',
    });

    const { bodyText } = await captureModelRequest(client, context);

    expect(bodyText).not.toMatch(/example\.com|555|Carmen/);
  });

  test('contains no other student', async () => {
    const { client, context } = await createStudentWithRecord();
    const otherStudent = await createStudent(client, { name: 'Noah Kim' });
    const otherSession = await createSession(client, { studentId: otherStudent.id, startsAt: '2027-01-11T10:00:00Z' });
    await createRecord(client, { sessionId: otherSession.id, summary: 'Kick serve' });

    const { bodyText } = await captureModelRequest(client, context);

    expect(bodyText).not.toMatch(/Noah|Kick serve/);
  });

  test('contains no private record', async () => {
    const { client, session, context } = await createStudentWithRecord();
    await createRecord(client, { sessionId: session.id, summary: 'Anxious about school', private: true });

    const { bodyText } = await captureModelRequest(client, context);

    expect(bodyText).not.toContain('Anxious');
  });

  test('contains neither the schedule nor the thread', async () => {
    const { client, student, context } = await createStudentWithRecord();
    await createMessage(client, { studentId: student.id, body: 'Lighter racket' });

    const { bodyText } = await captureModelRequest(client, context);

    expect(bodyText).not.toMatch(/Court 7|10:00|Lighter racket/);
  });

  test('contains the latest five of seven records', async () => {
    const client = await server.createClient();
    const student = await createStudent(client);
    await Promise.all(
      [1, 2, 3, 4, 5, 6, 7].map(async (day) => {
        const session = await createSession(client, { studentId: student.id, startsAt: `2027-01-0${day}T10:00:00Z` });
        await createRecord(client, { sessionId: session.id, summary: `Lesson ${day}` });
      }),
    );

    const { bodyText } = await captureModelRequest(client, { contextStudentId: student.id });

    expect(bodyText.match(/Lesson \d/g)).toEqual(['Lesson 7', 'Lesson 6', 'Lesson 5', 'Lesson 4', 'Lesson 3']);
  });

  test('of a session contains its records and none of a later session', async () => {
    const { client, student, session } = await createStudentWithRecord();
    const laterSession = await createSession(client, { studentId: student.id, startsAt: '2027-01-19T10:00:00Z' });
    await createRecord(client, { sessionId: laterSession.id, summary: 'Volley drills' });

    const { bodyText } = await captureModelRequest(client, { contextSessionId: session.id });

    expect(bodyText.match(/\w+ drills/g)).toEqual(['Backhand drills']);
  });

  test('is absent when no student is attached', async () => {
    const { client } = await createStudentWithRecord();

    const { bodyText } = await captureModelRequest(client);

    expect(bodyText).not.toMatch(/Mia|Backhand/);
  });
});

describe('earlier turns', () => {
  test('are sent in order with the same context', async () => {
    const { client, context } = await createStudentWithRecord();
    await captureModelRequest(client, { ...context, content: 'First' });

    const modelRequest = await captureModelRequest(client, { ...context, content: 'Second' });

    expect(listChatTexts(modelRequest)).toEqual(['First', 'Model reply', 'Second']);
  });

  test("are still sent after another student's record is deleted", async () => {
    const { client, context } = await createStudentWithRecord();
    const otherSession = await createSession(client, { startsAt: '2027-01-11T10:00:00Z' });
    const otherRecord = await createRecord(client, { sessionId: otherSession.id });
    await captureModelRequest(client, { ...context, content: 'First' });
    await client.delete(`/v1/session-records/${otherRecord.id}`);

    const modelRequest = await captureModelRequest(client, { ...context, content: 'Second' });

    expect(listChatTexts(modelRequest)).toEqual(['First', 'Model reply', 'Second']);
  });

  test.each([
    ['no context', () => ({})],
    ['a session of the student', ({ session }) => ({ contextSessionId: session.id })],
    ['another student', async ({ client }) => ({ contextStudentId: (await createStudent(client)).id })],
  ])('about a student are not sent with %s', async (_description, getOtherContext) => {
    const fixture = await createStudentWithRecord();
    await captureModelRequest(fixture.client, fixture.context);

    const modelRequest = await captureModelRequest(fixture.client, await getOtherContext(fixture));

    expect(listChatTexts(modelRequest)).toEqual(['Summarize']);
  });

  test.each([
    ['a record is added', ({ client, session }) => createRecord(client, { sessionId: session.id })],
    [
      'a record is edited',
      ({ client, record }) => client.patch(`/v1/session-records/${record.id}`, { summary: 'New' }),
    ],
    ['a record is deleted', ({ client, record }) => client.delete(`/v1/session-records/${record.id}`)],
    [
      'a record made private offline before them is synced',
      ({ client, record }) =>
        client.patch(`/v1/session-records/${record.id}`, { private: true }, { 'X-Edited-At': '2027-01-11T08:00:00Z' }),
    ],
    [
      "a record's session moves to another student",
      async ({ client, session }) =>
        client.patch(`/v1/sessions/${session.id}`, { studentId: (await createStudent(client)).id }),
    ],
    [
      "the student's notes are erased",
      ({ client, student }) => client.patch(`/v1/students/${student.id}`, { notes: null }),
    ],
    ['the history is cleared', ({ client }) => client.delete('/v1/assistant/turns')],
  ])('are not sent after %s', async (_description, applyChange) => {
    const fixture = await createStudentWithRecord({ notes: 'Lefty' });
    await captureModelRequest(fixture.client, fixture.context);
    await applyChange(fixture);

    const modelRequest = await captureModelRequest(fixture.client, fixture.context);

    expect(listChatTexts(modelRequest)).toEqual(['Summarize']);
  });

  test('are not sent when a record became private while the model was answering', async () => {
    const { client, record, context } = await createStudentWithRecord();
    modelServer.sendResponse = async (response) => {
      await client.patch(`/v1/session-records/${record.id}`, { private: true });
      response.end(buildCompletion({ content: 'She did backhand drills' }));
    };
    await captureModelRequest(client, context);

    const { bodyText } = await captureModelRequest(client, context);

    expect(bodyText).not.toMatch(/backhand/i);
  });

  test('carry a proposal without its free times', async () => {
    const client = await server.createClient();
    const searchJson = '{"dates":["2027-01-14"],"timeOfDay":"afternoon","durationMin":60}';
    modelServer.setReply(searchJson);
    await captureModelRequest(client, { content: 'Thursday afternoon?' });

    const modelRequest = await captureModelRequest(client, { content: 'And Friday?' });

    expect(listChatTexts(modelRequest)).toEqual(['Thursday afternoon?', searchJson, 'And Friday?']);
  });
});
