import type {
  Instant,
  Message,
  Payment,
  Price,
  Session,
  SessionPackage,
  SessionRecord,
  Student,
  TableName,
} from '@tutor/domain';
import { sql, type RawBuilder } from 'kysely';

type WithStudentName<Row> = Row & { studentName: string };
type SessionRow = WithStudentName<Session> & { packageName: string | null };
type PackageRow = WithStudentName<SessionPackage> & { paidAmount: Price };
type PaymentRow = WithStudentName<Payment> & { packageName: string; currency: string };
type RecordRow = WithStudentName<SessionRecord> & { startsAt: Instant };

export function buildStudentsQuery(professionalId: string): RawBuilder<Student> {
  return sql`select * from students where professional_id = ${professionalId} order by name, id`;
}

export function buildSessionsQuery(professionalId: string): RawBuilder<SessionRow> {
  return sql`
    select sessions.*, students.name as student_name, packages.name as package_name
    from sessions
    join students on (students.professional_id, students.id) = (sessions.professional_id, sessions.student_id)
    left join packages on (packages.professional_id, packages.id) = (sessions.professional_id, sessions.package_id)
    where sessions.professional_id = ${professionalId}
    order by starts_at, sessions.id`;
}

export function buildPackagesQuery(professionalId: string): RawBuilder<PackageRow> {
  return sql`
    select packages.*, students.name as student_name, (
      select coalesce(sum(amount), 0) from payments
      where (payments.professional_id, payments.package_id) = (packages.professional_id, packages.id)
    ) as paid_amount
    from packages
    join students on (students.professional_id, students.id) = (packages.professional_id, packages.student_id)
    where packages.professional_id = ${professionalId}
    order by starts_on, packages.id`;
}

export function buildPaymentsQuery(professionalId: string): RawBuilder<PaymentRow> {
  return sql`
    select payments.*, students.name as student_name, packages.name as package_name, currency
    from payments
    join packages on (packages.professional_id, packages.id) = (payments.professional_id, payments.package_id)
    join students on (students.professional_id, students.id) = (packages.professional_id, packages.student_id)
    where payments.professional_id = ${professionalId}
    order by paid_on, payments.created_at, payments.id`;
}

export function buildRecordsQuery(professionalId: string): RawBuilder<RecordRow> {
  return sql`
    select records.*, students.name as student_name, starts_at
    from session_records as records
    join sessions on (sessions.professional_id, sessions.id) = (records.professional_id, records.session_id)
    join students on (students.professional_id, students.id) = (sessions.professional_id, sessions.student_id)
    where records.professional_id = ${professionalId}
    order by starts_at, records.created_at, records.id`;
}

export function buildMessagesQuery(professionalId: string): RawBuilder<WithStudentName<Message>> {
  return sql`
    select messages.*, students.name as student_name
    from messages
    join students on (students.professional_id, students.id) = (messages.professional_id, messages.student_id)
    where messages.professional_id = ${professionalId}
    order by messages.created_at, messages.id`;
}

export function buildTableQuery(professionalId: string, table: TableName): RawBuilder<object> {
  return sql`select * from ${sql.table(table)} where professional_id = ${professionalId} order by id`;
}

export function buildAssistantTurnsQuery(professionalId: string): RawBuilder<object> {
  return sql`
    select id, role, content, proposal, context_student_id, context_session_id, created_at
    from assistant_turns
    where professional_id = ${professionalId}
    order by sequence_number`;
}
