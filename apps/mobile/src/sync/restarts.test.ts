import { createSession, fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { updateSessionMutation } from '../features/sessions/mutations';
import { createStudentMutation } from '../features/students/mutations';

const server = setUpSyncServer();

afterEach(() => jest.restoreAllMocks());

test('a session edited offline survives a restart and reaches a second phone', async () => {
  const client = await server.createClient();
  const session = await createSession(client);
  const [phone, secondPhone] = [await server.startPhone(client), await server.startPhone(client)];
  phone.network.setConnected(false);
  await phone.enqueueMutation(updateSessionMutation, { id: session.id, location: 'Court 5' });
  await phone.restartApp();

  phone.network.setConnected(true);

  expect(await waitUntil(() => secondPhone.listRows('sessions')[0].location)).toBe('Court 5');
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
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  await phone.enqueueStudent();
  await phone.attemptSync();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000);

  await phone.restartApp();

  expect(
    [phone.listRows('sessionRecords'), phone.listRows('sessions'), phone.getQueueState().pendingMutations].map(
      ({ length }) => length,
    ),
  ).toEqual([300, 1, 1]);
});

test('an entry whose transition throws at launch is still sent', async () => {
  const client = await server.createClient();
  const phone = await server.startPhone(client);
  phone.network.setConnected(false);
  await phone.enqueueStudent();
  jest.spyOn(createStudentMutation, 'getChanges').mockImplementation(() => {
    throw new TypeError('Transition failed');
  });

  await phone.restartApp();
  phone.network.setConnected(true);
  await phone.attemptSync();

  expect(await fetchRows(client, 'students')).toHaveLength(1);
});
