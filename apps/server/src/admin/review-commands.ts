import { ACCOUNT_STATUSES, type AccountStatus } from '@tutor/domain';
import { Option, type Command } from 'commander';
import { setAccountStatus } from '../features/professionals/commands';
import { lineSchema } from '../http/field-schemas';
import { parseInput } from '../http/parse-input';
import type { AdminContext } from './admin-context';
import { formatTable } from './format-table';
import { getProfessionalByEmail, listProfessionals } from './repository';

const reasonSchema = lineSchema.min(1, 'must not be empty').optional();

export function addReviewCommands(program: Command, context: AdminContext): void {
  program
    .command('list')
    .description('list accounts, oldest first')
    .addOption(new Option('--status <status>', 'only accounts with this status').choices(ACCOUNT_STATUSES))
    .action(({ status }: { status?: AccountStatus }) => printAccounts(context, status));
  program
    .command('show <email>')
    .description('print a profile')
    .action((email: string) => printProfile(context, email));
  program
    .command('approve <email>')
    .description('approve an account, or lift its suspension')
    .action((email: string) => changeStatus(context, email, 'approved'));
  program
    .command('reject <email>')
    .description('reject an application')
    .requiredOption('--reason <text>', 'shown to the applicant')
    .action((email: string, { reason }: { reason: string }) => changeStatus(context, email, 'rejected', reason));
  program
    .command('suspend <email>')
    .description("close an account's data screens on every device")
    .requiredOption('--reason <text>', 'shown to the professional')
    .action((email: string, { reason }: { reason: string }) => changeStatus(context, email, 'suspended', reason));
}

async function printAccounts({ database, printLine }: AdminContext, status?: AccountStatus): Promise<void> {
  const professionals = await listProfessionals(database, { status });
  const rows = professionals.map((row) => [row.email, row.status, row.createdAt.slice(0, 10), row.name]);
  printLine(formatTable([['EMAIL', 'STATUS', 'APPLIED', 'NAME'], ...rows]));
}

async function printProfile({ database, printLine }: AdminContext, email: string): Promise<void> {
  const professional = await getProfessionalByEmail(database, email);
  const rows = [
    ['Name', professional.name],
    ['Status', professional.status],
    ['Reason', professional.statusReason ?? ''],
    ['Time zone', professional.timezone],
    ['Disciplines', professional.disciplines.join(', ')],
    ['Photo', professional.photoKey ?? ''],
    ['Bio', professional.bio],
  ];
  printLine(formatTable(rows));
}

async function changeStatus(
  context: AdminContext,
  email: string,
  status: AccountStatus,
  reason?: string,
): Promise<void> {
  const professional = await getProfessionalByEmail(context.database, email);
  await setAccountStatus(context, professional.id, status, parseInput(reasonSchema, reason, 'reason'));
  context.printLine(`${professional.email} is ${status}`);
}
