import { randomUUID } from 'node:crypto';
import { createSession, createStudent, fetchRow, fetchRows } from '../../../server/test/factories';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { createSessionMutation, setSessionStatusMutation } from '../features/sessions/mutations';

const server = setUpSyncServer();

/** Offline, books and completes a session at the time that another device then books. */
async function arrangeRejectedBooking() {
  const client = await server.createClient();
  const student = await createStudent(client);
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  const session = { ...(await createSession(client, { studentId: student.id })), id: randomUUID() };
  await phone.enqueueMutation(createSessionMutation, session);
  await phone.enqueueMutation(setSessionStatusMutation, { id: session.id, status: 'completed' });
  await phone.enqueueStudent('Noah Kim');
  phone.network.setConnected(true);
  await phone.attemptSync();
  return { client, phone, session };
}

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
