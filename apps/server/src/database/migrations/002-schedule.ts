import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'students',
    `name text not null,
     email text,
     phone text,
     level text,
     goals text,
     notes text,
     guardian_name text,
     guardian_email text,
     guardian_phone text,
     status text not null check (status in ('invited', 'active', 'archived')),
     created_at timestamptz not null`,
  );
  await createSyncedTable(
    database,
    'packages',
    `student_id uuid not null,
     name text not null,
     total_sessions integer not null,
     used_sessions integer not null check (used_sessions between 0 and total_sessions),
     initial_used_sessions integer not null check (initial_used_sessions between 0 and used_sessions),
     price numeric(10, 2) not null,
     currency char(3) not null,
     starts_on date not null,
     expires_on date not null,
     cancelled boolean not null,
     created_at timestamptz not null,
     unique (professional_id, student_id, id),
     foreign key (professional_id, student_id) references students`,
  );
  await createSyncedTable(
    database,
    'sessions',
    `student_id uuid not null,
     package_id uuid,
     series_id uuid,
     starts_at timestamptz not null,
     duration_min integer not null,
     type text not null,
     location text,
     status text not null check (status in ('scheduled', 'completed', 'no_show', 'cancelled')),
     cancel_reason text,
     credit_used boolean not null check (not credit_used or package_id is not null),
     foreign key (professional_id, student_id) references students,
     foreign key (professional_id, student_id, package_id) references packages (professional_id, student_id, id)`,
  );
  await createSyncedTable(
    database,
    'availability_slots',
    `weekday integer not null check (weekday between 0 and 6),
     start_time time not null,
     end_time time not null check (end_time > start_time)`,
  );
  await createSyncedTable(
    database,
    'availability_exceptions',
    `date date not null,
     all_day boolean not null,
     start_time time,
     end_time time check (end_time > start_time)`,
  );
  await createSyncedTable(
    database,
    'payments',
    `package_id uuid not null,
     amount numeric(10, 2) not null check (amount > 0),
     paid_on date not null,
     method text not null check (method in ('cash', 'bank_transfer', 'card', 'other')),
     created_at timestamptz not null,
     foreign key (professional_id, package_id) references packages`,
  );
  await sql`
    create index on sessions (professional_id, starts_at);
    create index on sessions (professional_id, student_id, starts_at);
    create index on sessions (professional_id, package_id) where package_id is not null;
    create index on payments (professional_id, package_id);
  `.execute(database);
}
