import { randomUUID } from 'node:crypto';
import { askAssistant, askConcurrently, TURNS_PATH } from '../../../test/assistant-requests';
import { createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getTurnPage } from './repository';

const server = setUpTestServer();

describe('the history', () => {
  test('lists the newest turn first', async () => {
    const client = await server.createClient();
    const { userTurn, assistantTurn } = (await askAssistant(client, { content: 'Find an hour on Thursday afternoon' }))
      .body;

    const response = await client.get(TURNS_PATH);

    expect(response.body).toEqual({ turns: [assistantTurn, userTurn], nextCursor: null });
  });

  test('continues after 30 turns from the cursor', async () => {
    const client = await server.createClient();
    await askAssistant(client, { content: 'Oldest' });
    await askConcurrently(client, 15);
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
