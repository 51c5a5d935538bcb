import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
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
