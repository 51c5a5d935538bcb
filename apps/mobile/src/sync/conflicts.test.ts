import { createStudent } from '../../../server/test/factories';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { updateStudentMutation } from '../features/students/mutations';

const server = setUpSyncServer();

/** Sets a student's `fields` offline at `phoneEditedAt`, while another device sets its level at 08:05. */
async function arrangeConflict(phoneEditedAt, fields) {
  const client = await server.createClient();
  const student = await createStudent(client);
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  phone.clock.setNow(phoneEditedAt);
  await phone.enqueueMutation(updateStudentMutation, { id: student.id, ...fields });
  await server.call('setNow', '2027-01-12T08:10:00Z');
  await client.patch(`/v1/students/${student.id}`, { level: 'Beginner' }, { 'X-Edited-At': '2027-01-12T08:05:00Z' });
  phone.network.setConnected(true);
  await phone.attemptSync();
  return phone;
}

test('an edit that loses a conflict keeps its content', async () => {
  const phone = await arrangeConflict('2027-01-12T08:04:00Z', { level: 'Advanced' });

  expect(phone.getQueueState().rejectedMutations).toMatchObject([
    { error: { code: 'edit_conflict' }, mutation: { input: { level: 'Advanced' } } },
  ]);
});

test('an edit that wins a conflict leaves a notice with the replaced value', async () => {
  const phone = await arrangeConflict('2027-01-12T08:06:00Z', { level: 'Advanced' });

  expect(phone.getQueueState().notices).toMatchObject([
    { overwrittenEdits: [{ overwrittenFields: { level: 'Beginner' } }] },
  ]);
});

test('the notice omits a field that the other device did not change', async () => {
  const phone = await arrangeConflict('2027-01-12T08:06:00Z', { name: 'Mia Ruiz', level: 'Advanced' });

  expect(phone.getQueueState().notices[0].overwrittenEdits[0].overwrittenFields).toEqual({ level: 'Beginner' });
});

test('a later edit of other fields leaves no notice', async () => {
  const phone = await arrangeConflict('2027-01-12T08:06:00Z', { name: 'Mia Ruiz' });

  expect(phone.getQueueState()).toEqual({ pendingMutations: [], rejectedMutations: [], notices: [] });
});
