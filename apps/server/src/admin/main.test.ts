import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

function runAdminProcess(...commandArguments) {
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'main.ts'), ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env: { DATABASE_URL: server.config.databaseUrl } });
}

test('approves an account with only DATABASE_URL set', async () => {
  await server.createClient({ email: 'elena@example.com', status: 'pending' });

  const { stdout } = await runAdminProcess('approve', 'elena@example.com');

  expect(stdout).toBe('elena@example.com is approved\n');
});

test('exits with code 1 and one line for an unknown email', async () => {
  await expect(runAdminProcess('approve', 'unknown@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'error: No account has the email unknown@example.com\n',
  });
});

test.each([
  [['aprove'], "error: unknown command 'aprove'"],
  [['suspend', 'dana@example.com'], "error: required option '--reason <text>' not specified"],
  [['approve', 'dana'], 'error: email: must be an email address'],
  [['process-deletion', 'dana@example.com'], 'error: Invalid configuration: MEDIA_DIRECTORY is required'],
])('refuses %j in one line', async (commandArguments, expectedLine) => {
  expect(await runAdmin(server, commandArguments)).toMatchObject({ exitCode: 1, errorLines: [expectedLine] });
});
