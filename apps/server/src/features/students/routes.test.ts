import { randomUUID } from 'node:crypto';
import { createStudent, fetchRow, fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('creates a student as invited, with a trimmed name', async () => {
  const client = await server.createClient();

  const student = await createStudent(client, { name: '  Mia Torres ' });

  expect(await fetchRow(client, 'students', student.id)).toMatchObject({ name: 'Mia Torres', status: 'invited' });
});

test('stores two siblings who share an email', async () => {
  const client = await server.createClient();
  await createStudent(client, { name: 'Mia Torres', email: 'torres@example.com' });

  await createStudent(client, { name: 'Luca Torres', email: 'torres@example.com' });

  expect(await fetchRows(client, 'students')).toHaveLength(2);
});

test('changes only the fields that an update sends', async () => {
  const client = await server.createClient();
  const student = await createStudent(client, { level: 'Advanced', goals: 'Regionals' });

  await client.patch(`/v1/students/${student.id}`, { goals: null });

  expect(await fetchRow(client, 'students', student.id)).toMatchObject({ level: 'Advanced', goals: null });
});

test.each([
  ['name', ''],
  ['name', 'a'.repeat(81)],
  ['notes', 'a\0b'],
  ['email', 'mia'],
  ['id', '7'],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/students', { id: randomUUID(), name: 'Mia', [field]: value });

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test('answers 409 when the id already exists', async () => {
  const client = await server.createClient();
  const student = await createStudent(client);

  const response = await client.post('/v1/students', student);

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'duplicate_id' } } });
});
