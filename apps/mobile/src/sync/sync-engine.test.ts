import { randomUUID } from 'node:crypto';
import { createSession, createStudent, fetchRow, fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpSyncServer, startHeadlessPhone } from '../../test/sync/headless-phone';
import { createSessionMutation, setSessionStatusMutation, updateSessionMutation } from '../features/sessions/mutations';
import { createStudentMutation, updateStudentMutation } from '../features/students/mutations';

const server = setUpSyncServer();
const runningPhones = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(runningPhones.splice(0).map((phone) => phone.stopApp()));
});

async function startPhone(client) {
  const phone = await startHeadlessPhone(client);
  runningPhones.push(phone);
  return phone;
}

function enqueueStudent(phone, name = 'Mia Torres') {
  return phone.enqueueMutation(createStudentMutation, { id: randomUUID(), name });
}

function answerWrites(phone, createResponse) {
  phone.network.interceptRequest = (sendRequest, { path }) =>
    path === '/v1/students' ? createResponse(sendRequest) : sendRequest();
}

function dropPulls(phone) {
  phone.network.interceptRequest = (sendRequest, { path }) =>
    path === '/v1/sync' ? Promise.reject(new Error('Request lost')) : sendRequest();
}

function createErrorResponse(status) {
  return Response.json(
    { error: { code: 'test', message: '', details: {} } },
    { status, headers: { 'X-Request-Id': '1' } },
  );
}

function rotateSyncEpoch({ professionalId }) {
  return server.call(
    'runSql',
    `update professionals set sync_epoch = gen_random_uuid() where id = '${professionalId}'`,
  );
}

async function restartWithUnreadableKey(phone, keySuffix) {
  const getItem = phone.storage.getItem.bind(phone.storage);
  phone.storage.getItem = (key) => (key.endsWith(keySuffix) ? Promise.reject(new Error('Read failed')) : getItem(key));
  await phone.restartApp();
  phone.storage.getItem = getItem;
}

async function attemptSyncRepeatedly(phone, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await phone.attemptSync();
}

/** Offline, books and completes a session at the time that another device then books. */
async function arrangeRejectedBooking() {
  const client = await server.createClient();
  const student = await createStudent(client);
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  const session = { ...(await createSession(client, { studentId: student.id })), id: randomUUID() };
  await phone.enqueueMutation(createSessionMutation, session);
  await phone.enqueueMutation(setSessionStatusMutation, { id: session.id, status: 'completed' });
  await enqueueStudent(phone, 'Noah Kim');
  phone.network.setConnected(true);
  await phone.attemptSync();
  return { client, phone, session };
}

/** Edits a student offline at `phoneEditedAt`, while another device edits it at 08:05. */
async function arrangeConflict(phoneEditedAt) {
  const client = await server.createClient();
  const student = await createStudent(client);
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  phone.clock.setNow(phoneEditedAt);
  await phone.enqueueMutation(updateStudentMutation, { id: student.id, level: 'Advanced' });
  await server.call('setNow', '2027-01-12T08:10:00Z');
  await client.patch(`/v1/students/${student.id}`, { level: 'Beginner' }, { 'X-Edited-At': '2027-01-12T08:05:00Z' });
  phone.network.setConnected(true);
  await phone.attemptSync();
  return phone;
}

test('a session edited offline survives a restart and reaches a second phone', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const [phone, secondPhone] = [await startPhone(client), await startPhone(client)];
  phone.network.setConnected(false);
  await phone.enqueueMutation(updateSessionMutation, { id: session.id, location: 'Court 5' });
  await phone.restartApp();

  phone.network.setConnected(true);

  expect(await waitUntil(() => secondPhone.listRows('sessions')[0].location)).toBe('Court 5');
});

test('an app killed during a save and reopened 25 hours later creates exactly one row', async () => {
  const client = await server.createClient();
  const phone = await startPhone(client);
  answerWrites(phone, (sendRequest) => sendRequest().then(() => Promise.reject(new Error('Response lost'))));
  await enqueueStudent(phone);
  await phone.attemptSync();
  answerWrites(phone, (sendRequest) => sendRequest());
  await server.call('setNow', '2027-01-13T09:00:00Z');

  await phone.restartApp();
  await phone.attemptSync();

  expect([phone.listRows('students').length, phone.getQueueState()]).toEqual([
    1,
    { pendingMutations: [], rejectedMutations: [], notices: [] },
  ]);
});

test('after a failed pull, a restart offline two days later keeps 3 MB of records, the schedule and the queue', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  await server.call(
    'runSql',
    `insert into session_records (professional_id, id, version, edited_version, updated_at, session_id, summary, private, created_at)
     select '${client.professionalId}', gen_random_uuid(), 1, 1, now(), '${session.id}', repeat('a', 10000), false, now()
     from generate_series(1, 300)`,
  );
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  await enqueueStudent(phone);
  await phone.attemptSync();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000);

  await phone.restartApp();

  expect(
    [phone.listRows('sessionRecords'), phone.listRows('sessions'), phone.getQueueState().pendingMutations].map(
      ({ length }) => length,
    ),
  ).toEqual([300, 1, 1]);
});

test.each([
  ['429', () => createErrorResponse(429)],
  ['503', () => createErrorResponse(503)],
  ['an HTML 404 from a proxy', () => new Response('<html>', { status: 404 })],
  ['JSON from a captive portal', () => Response.json({ version: 1 })],
])('keeps an entry unsent after repeatedly receiving %s', async (_description, createResponse) => {
  const phone = await startPhone(await server.createClient());
  answerWrites(phone, createResponse);
  await enqueueStudent(phone);

  await attemptSyncRepeatedly(phone, 8);

  expect(phone.getQueueState().pendingMutations).toMatchObject([{ confirmedVersion: null }]);
});

test('rejects an entry at its fifth 500', async () => {
  const phone = await startPhone(await server.createClient());
  answerWrites(phone, () => createErrorResponse(500));
  await enqueueStudent(phone);

  await attemptSyncRepeatedly(phone, 8);

  expect(phone.getQueueState().rejectedMutations).toMatchObject([{ mutation: { serverErrorCount: 4 } }]);
});

test('an edit that cannot be stored is not shown', async () => {
  const phone = await startPhone(await server.createClient());
  phone.storage.shouldFailWrite = () => true;

  await expect(enqueueStudent(phone)).rejects.toThrow('Storage write failed');

  expect(phone.listRows('students')).toEqual([]);
});

test('a rejected entry takes its dependents out of the queue', async () => {
  const { phone } = await arrangeRejectedBooking();

  expect(phone.getQueueState().rejectedMutations).toMatchObject([
    { error: { code: 'session_overlap' }, dependents: [{ type: 'session.setStatus' }] },
  ]);
});

test('the queue continues after a rejected entry', async () => {
  const { client } = await arrangeRejectedBooking();

  expect(await fetchRows(client, 'students')).toHaveLength(2);
});

test('retrying an overlap confirms it and sends the dependents', async () => {
  const { client, phone, session } = await arrangeRejectedBooking();

  await phone.getEngine().retryMutation(phone.getQueueState().rejectedMutations[0].mutation.id);
  await phone.attemptSync();

  expect(await fetchRow(client, 'sessions', session.id)).toMatchObject({ status: 'completed' });
});

test('a correction that changes nothing still queues the dependents', async () => {
  const { phone } = await arrangeRejectedBooking();
  const [{ mutation }] = phone.getQueueState().rejectedMutations;
  phone.network.setConnected(false);

  await phone.getEngine().enqueueMutation(createSessionMutation, phone.listRows('sessions')[0], mutation.id);

  expect(phone.getQueueState().pendingMutations).toMatchObject([{ type: 'session.setStatus' }]);
});

test('an edit that loses a conflict keeps its content', async () => {
  const phone = await arrangeConflict('2027-01-12T08:04:00Z');

  expect(phone.getQueueState().rejectedMutations).toMatchObject([
    { error: { code: 'edit_conflict' }, mutation: { input: { level: 'Advanced' } } },
  ]);
});

test('an edit that wins a conflict leaves a notice with the replaced value', async () => {
  const phone = await arrangeConflict('2027-01-12T08:06:00Z');

  expect(phone.getQueueState().notices).toMatchObject([
    { overwrittenEdits: [{ overwrittenFields: { level: 'Beginner' } }] },
  ]);
});

test('a new sync epoch reloads the replica, keeps the queue and leaves a notice', async () => {
  const client = await server.createClient();
  const lostStudent = await createStudent(client, { name: 'Lost in the restore' });
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  await enqueueStudent(phone, 'Unsent');
  await server.call('runSql', `delete from students where id = '${lostStudent.id}'`);
  await rotateSyncEpoch(client);

  phone.network.setConnected(true);
  await attemptSyncRepeatedly(phone, 2);

  expect([phone.listRows('students'), phone.getQueueState().notices]).toMatchObject([
    [{ name: 'Unsent' }],
    [{ type: 'reloaded' }],
  ]);
});

test('a replica with a missing table is pulled again', async () => {
  const client = await server.createClient();
  await createStudent(client);
  const phone = await startPhone(client);
  await phone.storage.multiRemove([`account:${client.professionalId}:replica:students`]);

  await phone.restartApp();
  await phone.attemptSync();

  expect(phone.listRows('students')).toHaveLength(1);
});

test('an entry that is resent after a restore does not overwrite a later entry', async () => {
  const client = await server.createClient();
  const { id } = await createStudent(client);
  const phone = await startPhone(client);
  dropPulls(phone);
  await phone.enqueueMutation(updateStudentMutation, { id, level: 'Beginner' });
  await phone.attemptSync();
  phone.network.setConnected(false);
  await phone.enqueueMutation(updateStudentMutation, { id, level: 'Advanced' });
  await server.call('runSql', `delete from idempotency_keys where professional_id = '${client.professionalId}'`);
  await rotateSyncEpoch(client);

  phone.network.interceptRequest = (sendRequest) => sendRequest();
  phone.network.setConnected(true);
  await attemptSyncRepeatedly(phone, 2);

  expect(await fetchRow(client, 'students', id)).toMatchObject({ level: 'Advanced' });
});

test('a queue that is unreadable at launch is sent by the next cycle', async () => {
  const client = await server.createClient();
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  await enqueueStudent(phone);
  await restartWithUnreadableKey(phone, 'mutation-queue');

  phone.network.setConnected(true);
  await phone.attemptSync();

  expect(await fetchRows(client, 'students')).toHaveLength(1);
});

test('a table that is unreadable at one launch is restored at the next', async () => {
  const client = await server.createClient();
  await createStudent(client);
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  await restartWithUnreadableKey(phone, 'replica:students');

  await phone.restartApp();

  expect(phone.listRows('students')).toHaveLength(1);
});

test('an entry whose transition throws at launch is still sent', async () => {
  const client = await server.createClient();
  const phone = await startPhone(client);
  phone.network.setConnected(false);
  await enqueueStudent(phone);
  jest.spyOn(createStudentMutation, 'getChanges').mockImplementation(() => {
    throw new TypeError('Transition failed');
  });

  await phone.restartApp();
  phone.network.setConnected(true);
  await phone.attemptSync();

  expect(await fetchRows(client, 'students')).toHaveLength(1);
});
