import { createCompletedSession, createPackage, createStudent, fetchRow } from '../../test/factories';
import { createMessage } from '../../test/record-factories';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

function buildEditHeaders(clientId, editedAt, baseVersion = 1) {
  return { 'X-Client-Id': clientId, 'X-Edited-At': editedAt, 'X-Base-Version': String(baseVersion) };
}

/** Creates a student at 08:00, lets client "tablet" set its level at 08:05, and moves the clock to 08:10. */
async function arrangeEditedStudent() {
  const client = await server.createClient();
  const student = await createStudent(client);
  const path = `/v1/students/${student.id}`;
  server.clock.setNow('2027-01-12T08:10:00Z');
  await client.patch(path, { level: 'Beginner' }, buildEditHeaders('tablet', '2027-01-12T08:05:00Z'));
  return { client, student, path };
}

test('a later edit wins and reports the values that it replaced', async () => {
  const { client, student, path } = await arrangeEditedStudent();

  const response = await client.patch(path, { level: 'Advanced' }, buildEditHeaders('phone', '2027-01-12T08:06:00Z'));

  expect(response.body.overwrittenEdits).toEqual([
    { table: 'students', id: student.id, overwrittenFields: { level: 'Beginner' } },
  ]);
});

test("a client's second edit from the same base version reports the other client's value", async () => {
  const { client, path } = await arrangeEditedStudent();
  await client.patch(path, { goals: 'Kick serve' }, buildEditHeaders('phone', '2027-01-12T08:06:00Z'));

  const response = await client.patch(path, { level: 'Advanced' }, buildEditHeaders('phone', '2027-01-12T08:07:00Z'));

  expect(response.body.overwrittenEdits).toMatchObject([{ overwrittenFields: { level: 'Beginner' } }]);
});

test('an earlier edit answers edit_conflict', async () => {
  const { client, path } = await arrangeEditedStudent();

  const response = await client.patch(path, { level: 'Advanced' }, buildEditHeaders('phone', '2027-01-12T08:04:00Z'));

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'edit_conflict' } } });
});

test('an earlier edit changes nothing', async () => {
  const { client, student, path } = await arrangeEditedStudent();

  await client.patch(path, { level: 'Advanced' }, buildEditHeaders('phone', '2027-01-12T08:04:00Z'));

  expect(await fetchRow(client, 'students', student.id)).toMatchObject({ level: 'Beginner' });
});

test('a client never conflicts with its own edit', async () => {
  const { client, path } = await arrangeEditedStudent();

  const response = await client.patch(path, { level: 'Advanced' }, buildEditHeaders('tablet', '2027-01-12T08:04:00Z'));

  expect(response.body).toEqual({ version: 3 });
});

test("an edit time in the future is capped at the server's time", async () => {
  const { client, student, path } = await arrangeEditedStudent();

  await client.patch(path, { level: 'Advanced' }, buildEditHeaders('phone', '2030-01-01T00:00:00Z'));

  expect(await fetchRow(client, 'students', student.id)).toMatchObject({ updatedAt: '2027-01-12T08:10:00.000Z' });
});

test('a credit count does not conflict with an earlier edit of the package', async () => {
  const client = await server.createClient();
  const sessionPackage = await createPackage(client);
  await createCompletedSession(client, { sessionPackage });
  const headers = buildEditHeaders('phone', '2027-01-12T07:00:00Z', 2);

  const response = await client.patch(`/v1/packages/${sessionPackage.id}`, { name: 'Spring' }, headers);

  expect(response.body).toEqual({ version: 5 });
});

test('a deletion does not remove a row that another client edited later', async () => {
  const client = await server.createClient();
  const message = await createMessage(client, { studentId: (await createStudent(client)).id });
  const path = `/v1/messages/${message.id}`;
  await client.patch(path, { body: 'Later text' }, buildEditHeaders('tablet', '2027-01-12T08:00:00Z', 2));

  await client.delete(path, buildEditHeaders('phone', '2027-01-12T07:55:00Z', 2));

  expect(await fetchRow(client, 'messages', message.id)).toMatchObject({ body: 'Later text' });
});
