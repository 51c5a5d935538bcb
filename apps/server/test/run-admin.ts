import { runAdminCommand } from '../src/admin/run-admin-command';

/** Runs a back office command on the database of `server`. Only DATABASE_URL and `variables` are set. */
export async function runAdmin(server, commandArguments, variables = {}) {
  const outputLines = [];
  const errorLines = [];
  const exitCode = await runAdminCommand(commandArguments, {
    clock: server.clock,
    environment: { DATABASE_URL: server.config.databaseUrl, ...variables },
    printLine: (text) => outputLines.push(...text.split('\n')),
    printError: (text) => errorLines.push(...text.split('\n')),
  });
  return { exitCode, outputLines, errorLines };
}
