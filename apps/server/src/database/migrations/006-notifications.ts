import type { Kysely } from 'kysely';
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
}
