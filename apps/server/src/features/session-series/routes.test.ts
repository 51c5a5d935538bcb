import { randomUUID } from 'node:crypto';
import { createSession, fetchRows } from '../../../test/factories';
import { buildSeriesBody, createSeries, fetchSessionValues } from '../../../test/series-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('stores sessions that share the series id', async () => {
  const client = await server.createClient();

  const { seriesId } = await createSeries(client);

  expect(await fetchSessionValues(client, 'seriesId')).toEqual([seriesId, seriesId, seriesId]);
});

test.each([
  [0, 400],
  [104, 201],
  [105, 400],
])('a series of %i sessions answers %i', async (sessionCount, expectedStatus) => {
  const client = await server.createClient();

  const response = await client.post('/v1/session-series', await buildSeriesBody(client, { sessionCount }));

  expect(response.status).toBe(expectedStatus);
});

test('reports every overlapped session at once', async () => {
  const client = await server.createClient();
  const firstSession = await createSession(client, { startsAt: '2027-01-12T09:30:00Z' });
  const lastSession = await createSession(client, { startsAt: '2027-01-26T10:30:00Z' });
  const body = await buildSeriesBody(client, { confirmedOverlapIds: [firstSession.id] });

  const response = await client.post('/v1/session-series', body);

  expect(new Set(response.body.error.details.sessionIds)).toEqual(new Set([firstSession.id, lastSession.id]));
});

test('stores no session of a series whose last date is refused', async () => {
  const client = await server.createClient();
  await createSession(client, { startsAt: '2027-01-26T10:30:00Z' });

  await client.post('/v1/session-series', await buildSeriesBody(client));

  expect(await fetchRows(client, 'sessions')).toHaveLength(1);
});

test('books a series with a confirmed overlap', async () => {
  const client = await server.createClient();
  const body = await buildSeriesBody(client, { confirmedOverlapIds: [(await createSession(client)).id] });

  const response = await client.post('/v1/session-series', body);

  expect(response.status).toBe(201);
});

test('refuses occurrences that overlap each other', async () => {
  const client = await server.createClient();
  const occurrences = [
    { id: randomUUID(), startsAt: '2027-01-12T10:00:00Z' },
    { id: randomUUID(), startsAt: '2027-01-12T10:30:00Z' },
  ];

  const response = await client.post('/v1/session-series', await buildSeriesBody(client, { occurrences }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field: 'occurrences' }] } } } });
});

test('cancelling the second of ten leaves nine scheduled', async () => {
  const client = await server.createClient();
  const { occurrences } = await createSeries(client, { sessionCount: 10 });

  await client.post(`/v1/sessions/${occurrences[1].id}/cancel`, { reason: 'Rain' });

  expect((await fetchSessionValues(client, 'status')).filter((status) => status === 'scheduled')).toHaveLength(9);
});

test('an edit leaves a completed session of the series unchanged', async () => {
  const client = await server.createClient();
  const { seriesId, occurrences } = await createSeries(client);
  await client.post(`/v1/sessions/${occurrences[1].id}/complete`);

  await client.patch(`/v1/session-series/${seriesId}`, { occurrences, location: 'Gym' });

  expect(await fetchSessionValues(client, 'location')).toEqual(['Gym', null, 'Gym']);
});

test('an edit repeats the overlap check', async () => {
  const client = await server.createClient();
  const { seriesId, occurrences } = await createSeries(client);
  const session = await createSession(client, { startsAt: '2027-01-26T11:00:00Z' });

  const response = await client.patch(`/v1/session-series/${seriesId}`, { occurrences, durationMin: 90 });

  expect(response.body.error).toMatchObject({ code: 'session_overlap', details: { sessionIds: [session.id] } });
});

test('editing a session outside the series answers 404', async () => {
  const client = await server.createClient();
  const { occurrences } = await createSeries(client);

  const response = await client.patch(`/v1/session-series/${randomUUID()}`, { occurrences, location: 'Gym' });

  expect(response.status).toBe(404);
});

test("editing another professional's series answers 404", async () => {
  const { seriesId, occurrences } = await createSeries(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.patch(`/v1/session-series/${seriesId}`, { occurrences, location: 'Gym' });

  expect(response.status).toBe(404);
});
