import { randomUUID } from 'node:crypto';
import { createStudent, fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

function buildStudents(studentCount, fields = {}) {
  return Array.from({ length: studentCount }, (_, index) => ({
    id: randomUUID(),
    name: `Student ${index}`,
    ...fields,
  }));
}

test('imports 2,000 students with 2 MB of notes', async () => {
  const client = await server.createClient();

  await client.post('/v1/student-imports', { students: buildStudents(2_000, { notes: 'a\n'.repeat(500) }) });

  expect(await fetchRows(client, 'students')).toHaveLength(2_000);
});

test('keeps the status of an imported student', async () => {
  const client = await server.createClient();

  await client.post('/v1/student-imports', { students: buildStudents(1, { status: 'archived' }) });

  expect(await fetchRows(client, 'students')).toMatchObject([{ status: 'archived' }]);
});

test('saves nobody when the last of 1,500 students is refused', async () => {
  const client = await server.createClient();
  const existingStudent = await createStudent(client);

  await client.post('/v1/student-imports', { students: [...buildStudents(1_499), existingStudent] });

  expect(await fetchRows(client, 'students')).toHaveLength(1);
});

test.each([
  ['students', buildStudents(2_001)],
  ['students.0.email', buildStudents(1, { email: 'mia' })],
])('answers 400 naming %s', async (field, students) => {
  const client = await server.createClient();

  const response = await client.post('/v1/student-imports', { students });

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});
