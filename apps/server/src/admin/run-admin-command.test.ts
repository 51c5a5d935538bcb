import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

test.each([
  [['aprove'], "error: unknown command 'aprove'"],
  [['suspend', 'dana@example.com'], "error: required option '--reason <text>' not specified"],
  [['approve', 'dana'], 'error: email: must be an email address'],
  [['process-deletion', 'dana@example.com'], 'error: Invalid configuration: MEDIA_DIRECTORY is required'],
])('refuses %j in one line', async (commandArguments, expectedLine) => {
  expect(await runAdmin(server, commandArguments)).toMatchObject({ exitCode: 1, errorLines: [expectedLine] });
});
