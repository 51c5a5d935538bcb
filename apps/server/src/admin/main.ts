import dotenv from 'dotenv';
import { systemClock } from '../adapters/clock';
import { runAdminCommand } from './run-admin-command';

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  process.exitCode = await runAdminCommand(process.argv.slice(2), {
    clock: systemClock,
    environment: process.env,
    printLine: console.log,
    printError: console.error,
  });
}

void main();
