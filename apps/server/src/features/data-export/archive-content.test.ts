import { randomUUID } from 'node:crypto';
import { parseStudentCsv } from '@tutor/domain';
import { unzipSync } from 'fflate';
import { createPackage, createSession, createStudent, fetchRows, postOrThrow } from '../../../test/factories';
import { createMessage, createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

/** Returns the text of each file by name. */
async function downloadFiles(client) {
  const response = await fetch((await client.post('/v1/export-url')).body.url);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

async function downloadFirstRow(client, fileName) {
  return (await downloadFiles(client))[fileName].split('\r\n')[1];
}

async function importStudents(client, students) {
  await postOrThrow(client, '/v1/student-imports', { students: students.map((row) => ({ id: randomUUID(), ...row })) });
}

test('holds six spreadsheets and one JSON file', async () => {
  expect(Object.keys(await downloadFiles(await server.createClient()))).toEqual([
    'students.csv',
    'sessions.csv',
    'packages.csv',
    'payments.csv',
    'records.csv',
    'messages.csv',
    'account.json',
  ]);
});

test('starts a spreadsheet with a byte order mark', async () => {
  const files = await downloadFiles(await server.createClient());

  expect(files['payments.csv']).toBe('\uFEFFDate,Student,Package,Amount,Currency,Method\r\n');
});

test('keeps a formula and phone numbers as text', async () => {
  const client = await server.createClient();
  await createStudent(client, { name: '=1+1', phone: '+15550100142', guardianPhone: '07700900123' });

  expect(await downloadFirstRow(client, 'students.csv')).toBe(
    "'=1+1,Invited,,'+15550100142,,,,,,'07700900123,2027-01-12 08:00",
  );
});

test("writes a session's start in the professional's zone", async () => {
  const client = await server.createClient({ timezone: 'Europe/Rome' });
  await createSession(client, { startsAt: '2027-07-04T22:30:00.000Z', location: 'Club, court 2' });

  expect(await downloadFirstRow(client, 'sessions.csv')).toBe(
    '2027-07-05 00:30,60,Mia Torres,Private lesson,"Club, court 2",Scheduled,,,No,Europe/Rome',
  );
});

test.each([
  ['packages.csv', 'Mia Torres,Winter 10-pack,Active,2027-01-01,2027-03-31,10,0,550,45.5,USD'],
  ['payments.csv', '2027-01-05,Mia Torres,Winter 10-pack,45.5,USD,Bank transfer'],
])('writes the amounts in %s as numbers', async (fileName, expectedRow) => {
  const client = await server.createClient();
  const { id: packageId } = await createPackage(client);
  const payment = { id: randomUUID(), packageId, amount: '45.50', paidOn: '2027-01-05', method: 'bank_transfer' };
  await postOrThrow(client, '/v1/payments', payment);

  expect(await downloadFirstRow(client, fileName)).toBe(expectedRow);
});

test('writes a status in the same words as the app', async () => {
  const client = await server.createClient();
  await postOrThrow(client, `/v1/sessions/${(await createSession(client)).id}/no-show`, {});

  expect(await downloadFirstRow(client, 'sessions.csv')).toContain(',No-show,');
});

test('includes a private record', async () => {
  const client = await server.createClient();
  const { id: sessionId } = await createSession(client);
  await createRecord(client, { sessionId, summary: 'Tired', private: true });

  expect(await downloadFirstRow(client, 'records.csv')).toBe(
    '2027-01-12 10:00,Mia Torres,Tired,,,Yes,2027-01-12 08:00',
  );
});

test('includes a message', async () => {
  const client = await server.createClient();
  const { id: studentId } = await createStudent(client);
  await createMessage(client, { studentId, kind: 'plan', body: 'Serves; volleys' });

  expect(await downloadFirstRow(client, 'messages.csv')).toBe('2027-01-12 08:00,Mia Torres,Plan,"Serves; volleys"');
});

test.each([
  { name: '=1+1', phone: '+44 7700 900123', guardianPhone: '007', status: 'active' },
  { name: "'quoted", level: '4.0', goals: "'=1", status: 'archived' },
  { name: 'Núñez, "Alvi"', notes: '- serve\n\n- volley; net\t🎾', status: 'invited' },
  { name: 'Total', email: '+mia@example.com', guardianName: '@elena', guardianEmail: 'Elena@example.com' },
  { name: 'Name', email: null, phone: null },
])('students.csv imports %j into an empty account unchanged', async (student) => {
  const [sourceClient, targetClient] = [await server.createClient(), await server.createClient()];
  await importStudents(sourceClient, [student]);

  await importStudents(targetClient, parseStudentCsv((await downloadFiles(sourceClient))['students.csv']).students);

  expect(await fetchRows(targetClient, 'students')).toMatchObject([student]);
});

test.each([
  ['students.csv', parseStudentCsv],
  ['account.json', JSON.parse],
])('%s holds every row of a table that is read in several batches', async (fileName, parseFile) => {
  const client = await server.createClient();
  await importStudents(client, Array(600).fill({ name: 'Mia Torres' }));

  expect(parseFile((await downloadFiles(client))[fileName]).students).toHaveLength(600);
});

test('account.json holds the profile, the synced rows and the assistant turns', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  await postOrThrow(client, '/v1/assistant/turns', { content: 'Suggest a warm-up' });

  expect(JSON.parse((await downloadFiles(client))['account.json'])).toMatchObject({
    profile: { name: 'Dana Whitfield' },
    sessions: [{ id: session.id, studentId: session.studentId }],
    annotations: [],
    assistantTurns: [{ role: 'user', content: 'Suggest a warm-up' }, { role: 'assistant' }],
  });
});

test('account.json holds no secret', async () => {
  const client = await server.createClient();
  await client.put('/v1/calendar-feed');

  expect((await downloadFiles(client))['account.json']).not.toMatch(/token|hash|password|argon/i);
});

test("holds nothing of another professional's account", async () => {
  const otherClient = await server.createClient();
  await createSession(otherClient, { sessionPackage: await createPackage(otherClient) });

  expect(Object.values(await downloadFiles(await server.createClient())).join()).not.toContain('Mia Torres');
});
