import { fetchRows } from '../../test/factories';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();
const UPDATE_OPTIONS = ['--title', 'Maintenance', '--body', 'Sync pauses on Sunday.'];
const UPDATE = { kind: 'operational', title: 'Maintenance', body: 'Sync pauses on Sunday.' };

const fetchNotifications = (clients) => Promise.all(clients.map((client) => fetchRows(client, 'notifications')));

test('links a student as active', async () => {
  const client = await server.createClient();

  await runAdmin(server, ['link-student', client.email, '--name', 'Omar Haddad', '--email', 'omar@example.com']);

  expect(await fetchRows(client, 'students')).toMatchObject([
    { name: 'Omar Haddad', email: 'omar@example.com', status: 'active' },
  ]);
});

test('announces a linked student with a notification that targets the student', async () => {
  const client = await server.createClient();

  await runAdmin(server, ['link-student', client.email, '--name', 'Omar Haddad']);

  const [student] = await fetchRows(client, 'students');
  expect(await fetchRows(client, 'notifications')).toMatchObject([
    { kind: 'operational', body: 'Omar Haddad was linked to you.', targetType: 'student', targetId: student.id },
  ]);
});

test('sends an update to the named account only', async () => {
  const clients = [await server.createClient(), await server.createClient()];

  await runAdmin(server, ['send-update', clients[0].email, ...UPDATE_OPTIONS]);

  expect(await fetchNotifications(clients)).toMatchObject([[UPDATE], []]);
});

test('sends an update to every approved account', async () => {
  const clients = [await server.createClient(), await server.createClient()];

  await runAdmin(server, ['send-update', '--all', ...UPDATE_OPTIONS]);

  expect(await fetchNotifications(clients)).toMatchObject([[UPDATE], [UPDATE]]);
});

test('refuses an update without a recipient', async () => {
  const result = await runAdmin(server, ['send-update', ...UPDATE_OPTIONS]);

  expect(result).toMatchObject({ exitCode: 1, errorLines: ['error: Exactly one of email and --all is required'] });
});

test('invalidates existing cursors by rotating the sync epoch', async () => {
  const client = await server.createClient();
  const { cursor } = (await client.get('/v1/sync')).body;

  await runAdmin(server, ['rotate-sync-epoch']);

  expect((await client.get(`/v1/sync?cursor=${cursor}`)).body).toMatchObject({ error: { code: 'cursor_invalid' } });
});
