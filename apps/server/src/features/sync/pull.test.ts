import { randomUUID } from 'node:crypto';
import * as domain from '@tutor/domain';
import { createStudent } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { saveChanges } from '../../database/save-changes';
import { runWriteTransaction } from '../../database/write-transaction';

const server = setUpTestServer();

function commitChanges({ professionalId }, changes) {
  return runWriteTransaction(server.services, { professionalId }, (transaction) => saveChanges(transaction, changes));
}

function commitStudents(client, studentCount) {
  const inputs = Array.from({ length: studentCount }, () => ({ id: randomUUID(), name: 'Mia' }));
  return commitChanges(
    client,
    inputs.flatMap((input) => domain.createStudent({ input, now: server.clock.getNow() })),
  );
}

async function pullPage(client, cursor = '') {
  return (await client.get(`/v1/sync?cursor=${cursor}`)).body;
}

test('returns only the rows that changed after the cursor', async () => {
  const client = await server.createClient();
  await createStudent(client, { name: 'Mia' });
  const { cursor } = await pullPage(client);
  await createStudent(client, { name: 'Noah' });

  const page = await pullPage(client, cursor);

  expect(page.rows.students).toMatchObject([{ name: 'Noah' }]);
});

test("never returns another professional's rows", async () => {
  await createStudent(await server.createClient());
  const client = await server.createClient();
  await createStudent(client, { name: 'Noah' });

  const page = await pullPage(client);

  expect(page.rows.students).toMatchObject([{ name: 'Noah' }]);
});

test('reports a deleted row', async () => {
  const client = await server.createClient();
  const student = await createStudent(client);
  const { cursor } = await pullPage(client);
  await commitChanges(client, domain.deleteRow('students', student.id));

  const page = await pullPage(client, cursor);

  expect(page.deletions).toEqual([{ table: 'students', id: student.id }]);
});

test('a page ends with a whole version', async () => {
  const client = await server.createClient();
  await commitStudents(client, 900);
  await commitStudents(client, 1_200);
  await commitStudents(client, 5);

  const page = await pullPage(client);

  expect([page.rows.students.length, page.version, page.hasMore]).toEqual([2_100, 2, true]);
});

test.each([
  ['above the current version', (cursor) => `${cursor}9`],
  ['from another epoch', () => `${randomUUID()}.0`],
  ['that is malformed', () => 'latest'],
])('refuses a cursor %s', async (_description, alterCursor) => {
  const client = await server.createClient();
  const { cursor } = await pullPage(client);

  const page = await pullPage(client, alterCursor(cursor));

  expect(page.error.code).toBe('cursor_invalid');
});
