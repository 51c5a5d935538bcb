import { Command, CommanderError } from 'commander';
import { parseEnvironmentVariable } from '../config';
import { connectDatabase } from '../database/connection';
import { isDatabaseUnavailable } from '../database/database-errors';
import { createLogger } from '../logger';
import type { AdminContext } from './admin-context';
import { DEFAULT_DATABASE_URL } from './default-database-url';
import { addDeletionCommands } from './deletion-commands';
import { formatSingleLine } from './format-table';
import { addOperationCommands } from './operation-commands';
import { addReviewCommands } from './review-commands';

type AdminOptions = Omit<AdminContext, 'database'> & { printError: (line: string) => void };

/** Resolves to the exit code. `commandArguments` starts with the command's name. */
export async function runAdminCommand(commandArguments: readonly string[], options: AdminOptions): Promise<number> {
  try {
    await runProgram(commandArguments, options);
    return 0;
  } catch (error) {
    // Commander has already printed its own errors and help.
    if (error instanceof CommanderError) return error.exitCode;
    options.printError(`error: ${formatSingleLine(describeError(error))}`);
    return 1;
  }
}

async function runProgram(commandArguments: readonly string[], options: AdminOptions): Promise<void> {
  const environment = { DATABASE_URL: DEFAULT_DATABASE_URL, ...options.environment };
  const databaseUrl = parseEnvironmentVariable(environment, 'DATABASE_URL');
  const { database, pool } = connectDatabase(databaseUrl, createLogger('error'));
  const context = { ...options, database };
  const program = new Command('npm run admin --')
    .description('The back office of Tutor Sessions')
    .exitOverride()
    .showSuggestionAfterError(false)
    .configureOutput({
      writeOut: (text) => options.printLine(text.trimEnd()),
      writeErr: (text) => options.printError(text.trimEnd()),
    });
  addReviewCommands(program, context);
  addOperationCommands(program, context);
  addDeletionCommands(program, context);
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
  } finally {
    await pool.end();
  }
}

function describeError(error: unknown): string {
  if (isDatabaseUnavailable(error)) return 'Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address';
  return error instanceof Error ? error.message : String(error);
}
