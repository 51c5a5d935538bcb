import { buildSessionBody, createPackage, createSession, createStudent, fetchRow } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('refuses an unconfirmed overlap and names the other session', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const body = await buildSessionBody(client, { startsAt: '2027-01-12T10:30:00Z' });

  const response = await client.post('/v1/sessions', body);

  expect(response.body.error).toMatchObject({ code: 'session_overlap', details: { sessionIds: [session.id] } });
});

test('books a confirmed overlap', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const body = await buildSessionBody(client, { confirmedOverlapIds: [session.id] });

  const response = await client.post('/v1/sessions', body);

  expect(response.status).toBe(201);
});

test('accepts one of two concurrent overlapping bookings', async () => {
  const client = await server.createClient();
  const firstBody = await buildSessionBody(client, { startsAt: '2027-01-12T10:00:00Z' });
  const secondBody = await buildSessionBody(client, { startsAt: '2027-01-12T10:30:00Z' });

  const responses = await Promise.all([
    client.post('/v1/sessions', firstBody),
    client.post('/v1/sessions', secondBody),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('stores a start with an offset in UTC', async () => {
  const client = await server.createClient();

  const session = await createSession(client, { startsAt: '2027-01-12T10:00:00+05:30' });

  expect(await fetchRow(client, 'sessions', session.id)).toMatchObject({ startsAt: '2027-01-12T04:30:00.000Z' });
});

test.each([
  ['durationMin', 14],
  ['durationMin', 241],
  ['startsAt', '2027-02-30T10:00:00Z'],
  ['startsAt', 'tomorrow'],
  ['startsAt', '9999-12-31T23:59:00Z'],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/sessions', await buildSessionBody(client, { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test("refuses another student's package", async () => {
  const client = await server.createClient();
  const sessionPackage = await createPackage(client);
  const body = await buildSessionBody(client, { packageId: sessionPackage.id });

  const response = await client.post('/v1/sessions', body);

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field: 'packageId' }] } } } });
});

test('changing the student clears the package', async () => {
  const client = await server.createClient();
  const session = await createSession(client, { sessionPackage: await createPackage(client) });
  const otherStudent = await createStudent(client);

  await client.patch(`/v1/sessions/${session.id}`, { studentId: otherStudent.id });

  expect(await fetchRow(client, 'sessions', session.id)).toMatchObject({ packageId: null });
});

test('editing the location of an overlapping session needs no new confirmation', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  await createSession(client, { confirmedOverlapIds: [session.id] });

  const response = await client.patch(`/v1/sessions/${session.id}`, { location: 'Court 2' });

  expect(response.status).toBe(200);
});
