import { fetchRows } from '../../test/factories';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

test('lists the accounts that have a status', async () => {
  await server.createClient({ email: 'tom@example.com', name: 'Tom Becker', status: 'rejected' });
  await server.createClient({ email: 'tom.approved@example.com' });

  const { outputLines } = await runAdmin(server, ['list', '--status', 'rejected']);

  expect(outputLines.filter((line) => line.startsWith('tom'))).toEqual([
    expect.stringMatching(/^tom@example.com +rejected +2027-01-12 +Tom Becker$/),
  ]);
});

test('prints a profile without its control characters', async () => {
  const client = await server.createClient();
  await client.patch('/v1/me', { bio: 'Level 3\ncoach\u001b[2J' });

  const { outputLines } = await runAdmin(server, ['show', client.email]);

  expect(outputLines).toContain('Bio          Level 3 coach [2J');
});

test('approves an account whatever the case of its email', async () => {
  const client = await server.createClient({ status: 'suspended', statusReason: 'Expired certificate' });

  await runAdmin(server, ['approve', client.email.toUpperCase()]);

  expect((await client.get('/v1/me')).body).toMatchObject({ status: 'approved', statusReason: null });
});

test.each([
  ['reject', 'rejected'],
  ['suspend', 'suspended'],
])('%s stores the status and the reason', async (command, expectedStatus) => {
  const client = await server.createClient();

  await runAdmin(server, [command, client.email, '--reason', 'No references']);

  expect((await client.get('/v1/me')).body).toMatchObject({ status: expectedStatus, statusReason: 'No references' });
});

test('creates one notification when an approval is repeated', async () => {
  const client = await server.createClient({ status: 'pending' });
  await runAdmin(server, ['approve', client.email]);

  await runAdmin(server, ['approve', client.email]);

  expect(await fetchRows(client, 'notifications')).toMatchObject([
    { kind: 'approval', title: 'Your account is approved' },
  ]);
});

test('refuses a blank reason', async () => {
  const { email } = await server.createClient();

  const result = await runAdmin(server, ['suspend', email, '--reason', ' ']);

  expect(result).toMatchObject({ exitCode: 1, errorLines: ['error: reason: must not be empty'] });
});
