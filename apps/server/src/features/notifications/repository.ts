import { addDays, addMinutes, EXPIRY_WARNING_DAY_COUNT, REMINDER_LEAD_MIN, type Instant } from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';
import type { AccountScope, Database, StoredRow } from '../../database/schema';

export type TriggerTable = 'sessions' | 'packages';

/** A row of an approved account that may be due for a notification. */
export type Candidate<Table extends TriggerTable> = StoredRow<Table> & {
  studentName: string;
  timeZone: string;
  firedTriggerKeys: string[];
};

async function selectCandidates<Table extends TriggerTable>(
  database: Database,
  table: Table,
  condition: RawBuilder<unknown>,
): Promise<Candidate<Table>[]> {
  const { rows } = await sql<Candidate<Table>>`
    select target.*, students.name as student_name, professionals.timezone as time_zone,
      array(
        select trigger_key from fired_triggers
        where (professional_id, target_id) = (target.professional_id, target.id)
      ) as fired_trigger_keys
    from ${sql.table(table)} as target
    join students on (students.professional_id, students.id) = (target.professional_id, target.student_id)
    join professionals on professionals.id = target.professional_id
    where professionals.status = 'approved' and ${condition}
  `.execute(database);
  return rows;
}

export function listSessionCandidates(database: Database, now: Instant): Promise<Candidate<'sessions'>[]> {
  const lastStart = addMinutes(now, REMINDER_LEAD_MIN);
  const condition = sql`target.status = 'scheduled' and starts_at > ${now} and starts_at <= ${lastStart}`;
  return selectCandidates(database, 'sessions', condition);
}

export function listPackageCandidates(database: Database, now: Instant): Promise<Candidate<'packages'>[]> {
  // A local date is at most one day from the UTC date.
  const utcDate = now.slice(0, 10);
  const condition = sql`
    not cancelled and used_sessions < total_sessions and expires_on >= ${addDays(utcDate, -1)}
    and (expires_on <= ${addDays(utcDate, EXPIRY_WARNING_DAY_COUNT + 1)} or total_sessions - used_sessions = 1)
  `;
  return selectCandidates(database, 'packages', condition);
}

/** Returns false when the trigger has already fired for `targetId`. */
export async function recordFiredTrigger(scope: AccountScope, targetId: string, triggerKey: string): Promise<boolean> {
  const { rows } = await sql`
    insert into fired_triggers (professional_id, target_id, trigger_key)
    values (${scope.professionalId}, ${targetId}, ${triggerKey})
    on conflict do nothing returning target_id
  `.execute(scope.database);
  return rows.length > 0;
}
