import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { createSmtpMailer } from '../adapters/mailer';
import { parseEnvironmentVariable } from '../config';
import { buildDeletionEmail, eraseAccount } from '../features/account-deletion/commands';
import type { AdminContext } from './admin-context';
import { formatTable } from './format-table';
import { getProfessionalByEmail, listProfessionals } from './repository';

export function addDeletionCommands(program: Command, context: AdminContext): void {
  program
    .command('list-deletion-requests')
    .description('list the accounts that asked to be deleted')
    .action(() => printDeletionRequests(context));
  program
    .command('process-deletion <email>')
    .description('erase the rows and files of an account that asked to be deleted, and email a confirmation')
    .action((email: string) => processDeletion(context, email));
}

async function printDeletionRequests({ database, printLine }: AdminContext): Promise<void> {
  const professionals = await listProfessionals(database, { hasDeletionRequest: true });
  const rows = professionals.map((row) => [row.email, row.deletionRequestedAt?.slice(0, 10) ?? '', row.name]);
  printLine(formatTable([['EMAIL', 'REQUESTED', 'NAME'], ...rows]));
}

async function processDeletion(context: AdminContext, emailArgument: string): Promise<void> {
  const { database, environment, printLine } = context;
  const mediaDirectory = parseEnvironmentVariable(environment, 'MEDIA_DIRECTORY');
  // With a mistyped path, the rows would be erased and the files left behind.
  if (!existsSync(mediaDirectory)) throw new Error(`MEDIA_DIRECTORY must exist, received ${mediaDirectory}`);
  const mailer = createSmtpMailer({
    smtpUrl: parseEnvironmentVariable(environment, 'SMTP_URL'),
    from: parseEnvironmentVariable(environment, 'MAIL_FROM'),
  });

  const { id, email } = await getProfessionalByEmail(database, emailArgument);
  await eraseAccount(context, id, mediaDirectory);
  await mailer.sendEmail(buildDeletionEmail(email)).catch((cause: Error) => {
    throw new Error(`${email} is erased, but the confirmation email failed: ${cause.message}`);
  });
  printLine(`${email} is erased`);
}
