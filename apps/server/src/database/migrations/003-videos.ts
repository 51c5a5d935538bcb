import type { Kysely } from 'kysely';
import { createSyncedTable } from '../synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'videos',
    `student_id uuid not null,
     storage_key text not null,
     duration_s integer not null,
     size_bytes bigint not null,
     upload_status text not null check (upload_status in ('uploading', 'ready', 'failed')),
     frame_rate double precision,
     recorded_at timestamptz not null,
     foreign key (professional_id, student_id) references students`,
  );
}
