import { randomUUID } from 'node:crypto';
import { formatCount } from '@tutor/domain';
import type { Command, OptionValues } from 'commander';
import { sql } from 'kysely';
import { z } from 'zod';
import { runWriteTransaction } from '../database/write-transaction';
import { createNotification } from '../features/notifications/create-notification';
import { createStudent } from '../features/students/commands';
import { createStudentSchema } from '../features/students/schemas';
import { lineSchema, nameSchema } from '../http/field-schemas';
import { parseInput } from '../http/parse-input';
import type { AdminContext } from './admin-context';
import { getProfessionalByEmail, listProfessionals } from './repository';

const updateOptionsSchema = z.object({
  title: nameSchema,
  body: lineSchema.min(1, 'must not be empty'),
  all: z.boolean().default(false),
});

export function addOperationCommands(program: Command, context: AdminContext): void {
  program
    .command('link-student <professional-email>')
    .description('add an active student to a professional')
    .requiredOption('--name <name>', "the student's name")
    .option('--email <email>', "the student's email")
    .option('--phone <phone>', "the student's phone")
    .option('--level <level>', "the student's level or grade")
    .action((email: string, options: OptionValues) => linkStudent(context, email, options));
  program
    .command('send-update [email]')
    .description('send an operational update to one account or to all')
    .option('--all', 'send to every approved account')
    .requiredOption('--title <text>', "the notification's title")
    .requiredOption('--body <text>', "the notification's text")
    .action((email: string | undefined, options: OptionValues) => sendUpdate(context, email, options));
  program
    .command('rotate-sync-epoch')
    .description('make every device reload its replica, after a database restore')
    .action(() => rotateSyncEpoch(context));
}

async function linkStudent(context: AdminContext, email: string, options: OptionValues): Promise<void> {
  const student = parseInput(createStudentSchema, { ...options, id: randomUUID() }, 'options');
  const professional = await getProfessionalByEmail(context.database, email);
  await runWriteTransaction(context, { professionalId: professional.id }, async (transaction) => {
    await createStudent(transaction, student, 'active');
    await createNotification(transaction, {
      kind: 'operational',
      title: 'New student connected',
      body: `${student.name} was linked to you.`,
      targetType: 'student',
      targetId: student.id,
    });
  });
  context.printLine(`Linked student ${student.id} to ${professional.email}`);
}

async function sendUpdate(context: AdminContext, email: string | undefined, options: OptionValues): Promise<void> {
  const { title, body, all: isForAll } = parseInput(updateOptionsSchema, options, 'options');
  if (isForAll === (email !== undefined)) throw new Error('Exactly one of email and --all is required');
  const recipients =
    email === undefined
      ? await listProfessionals(context.database, { status: 'approved' })
      : [await getProfessionalByEmail(context.database, email)];
  for (const { id: professionalId } of recipients) {
    await runWriteTransaction(context, { professionalId }, (transaction) =>
      createNotification(transaction, { kind: 'operational', title, body, targetType: null, targetId: null }),
    );
  }
  context.printLine(`Sent the update to ${formatCount(recipients.length, 'account')}`);
}

async function rotateSyncEpoch({ database, printLine }: AdminContext): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('professionals')
    .set({ syncEpoch: sql`gen_random_uuid()` })
    .executeTakeFirstOrThrow();
  printLine(`Rotated the sync epoch of ${formatCount(Number(numUpdatedRows), 'account')}`);
}
