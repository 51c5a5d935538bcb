import { askAssistant } from '../../../test/assistant-requests';
import { createSession, createStudent } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

describe('asking', () => {
  test('answers 201 with both turns', async () => {
    const client = await server.createClient();
    server.assistantProvider.enqueueReply('Good session');

    const response = await askAssistant(client);

    expect(response).toMatchObject({
      status: 201,
      body: {
        userTurn: { role: 'user', content: 'Summarize' },
        assistantTurn: { role: 'assistant', content: 'Good session' },
      },
    });
  });

  test("with a session attaches that session's student", async () => {
    const client = await server.createClient();
    const session = await createSession(client);

    const response = await askAssistant(client, { contextSessionId: session.id });

    expect(response.body.assistantTurn.contextStudentId).toBe(session.studentId);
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
