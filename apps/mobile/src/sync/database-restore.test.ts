import { createStudent, fetchRow } from '../../../server/test/factories';
import { deliverRequest, dropRequest } from '../../test/sync/network-behaviours';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { updateStudentMutation } from '../features/students/mutations';

const server = setUpSyncServer();

function rotateSyncEpoch({ professionalId }) {
  return server.call(
    'runSql',
    `update professionals set sync_epoch = gen_random_uuid() where id = '${professionalId}'`,
  );
}

test('a new sync epoch reloads the replica, keeps the queue and leaves a notice', async () => {
  const client = await server.createClient();
  const lostStudent = await createStudent(client, { name: 'Lost in the restore' });
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  await phone.enqueueStudent('Unsent');
  await server.call('runSql', `delete from students where id = '${lostStudent.id}'`);
  await rotateSyncEpoch(client);

  phone.network.setConnected(true);
  await phone.attemptSyncRepeatedly(2);

  expect([phone.listRows('students'), phone.getQueueState().notices]).toMatchObject([
    [{ name: 'Unsent' }],
    [{ type: 'reloaded' }],
  ]);
});

test('an entry that is resent after a restore does not overwrite a later entry', async () => {
  const client = await server.createClient();
  const { id } = await createStudent(client);
  const phone = await server.startPhone(client);
  phone.interceptPath('/v1/sync', dropRequest);
  await phone.enqueueMutation(updateStudentMutation, { id, level: 'Beginner' });
  await phone.attemptSync();
  phone.network.setConnected(false);
  await phone.enqueueMutation(updateStudentMutation, { id, level: 'Advanced' });
  await server.call('runSql', `delete from idempotency_keys where professional_id = '${client.professionalId}'`);
  await rotateSyncEpoch(client);

  phone.network.interceptRequest = deliverRequest;
  phone.network.setConnected(true);
  await phone.attemptSyncRepeatedly(2);

  expect(await fetchRow(client, 'students', id)).toMatchObject({ level: 'Advanced' });
});
