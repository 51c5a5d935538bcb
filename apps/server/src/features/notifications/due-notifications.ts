import * as domain from '@tutor/domain';
import { getRow } from '../../database/read-rows';
import { runWriteTransaction, type WriteServices } from '../../database/write-transaction';
import { createNotification } from './create-notification';
import {
  listPackageCandidates,
  listSessionCandidates,
  recordFiredTrigger,
  type Candidate,
  type TriggerTable,
} from './repository';

type Trigger<Table extends TriggerTable> = {
  table: Table;
  /** A trigger fires once per row and key. */
  getKey(row: domain.RowTypes[Table]): string;
  getDueContent(row: domain.RowTypes[Table], context: domain.NotificationContext): domain.NotificationContent | null;
  getPushExpiry?(row: domain.RowTypes[Table]): domain.Instant;
};

const REMINDER_TRIGGER: Trigger<'sessions'> = {
  table: 'sessions',
  getKey: (session) => `reminder:${session.startsAt}`,
  getDueContent: domain.getDueReminder,
  getPushExpiry: (session) => session.startsAt,
};

const PACKAGE_TRIGGERS: readonly Trigger<'packages'>[] = [
  { table: 'packages', getKey: () => 'expiry', getDueContent: domain.getDueExpiryNotice },
  { table: 'packages', getKey: () => 'last_credit', getDueContent: domain.getDueLastCreditNotice },
];

/** Idempotent, so it may run on several processes at once and again after a crash. */
export async function createDueNotifications(services: WriteServices): Promise<void> {
  const now = services.clock.getNow();
  for (const session of await listSessionCandidates(services.database, now)) {
    await fireTrigger(services, REMINDER_TRIGGER, session);
  }
  for (const sessionPackage of await listPackageCandidates(services.database, now)) {
    for (const trigger of PACKAGE_TRIGGERS) await fireTrigger(services, trigger, sessionPackage);
  }
}

async function fireTrigger<Table extends TriggerTable>(
  services: WriteServices,
  trigger: Trigger<Table>,
  candidate: Candidate<Table>,
): Promise<void> {
  const { id, professionalId, studentName, timeZone, firedTriggerKeys } = candidate;
  const context = { studentName, timeZone, now: services.clock.getNow() };
  if (firedTriggerKeys.includes(trigger.getKey(candidate)) || !trigger.getDueContent(candidate, context)) return;

  await runWriteTransaction(services, { professionalId }, async (transaction) => {
    // The row may have been moved or cancelled between the scan and the lock.
    const row = await getRow(transaction, trigger.table, id);
    const content = trigger.getDueContent(row, context);
    if (content && (await recordFiredTrigger(transaction, id, trigger.getKey(row)))) {
      await createNotification(transaction, content, trigger.getPushExpiry?.(row));
    }
  });
}
