import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'notifications',
    `kind text not null check (kind in ('reminder', 'package_expiring', 'approval', 'upload', 'operational')),
     title text not null,
     body text not null,
     target_type text,
     target_id uuid,
     read boolean not null,
     created_at timestamptz not null`,
  );
  await sql`
    create table fired_triggers (
      professional_id uuid not null references professionals on delete cascade,
      target_id uuid not null,
      trigger_key text not null,
      primary key (professional_id, target_id, trigger_key)
    );

    create table push_tokens (
      token text primary key,
      professional_id uuid not null references professionals on delete cascade,
      refresh_token_id uuid not null references refresh_tokens on delete cascade
    );
    create index on push_tokens (professional_id);
    create index on push_tokens (refresh_token_id);

    create index on sessions (starts_at) where status = 'scheduled';
    create index on packages (expires_on) where not cancelled and used_sessions < total_sessions;
  `.execute(database);
}
