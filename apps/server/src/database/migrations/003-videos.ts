import { sql, type Kysely } from 'kysely';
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
     failure_reason text,
     frame_rate double precision,
     width integer,
     height integer,
     has_thumbnail boolean not null default false,
     recorded_at timestamptz not null,
     foreign key (professional_id, student_id) references students`,
  );
  await sql`
    create table video_uploads (
      professional_id uuid not null references professionals on delete cascade,
      video_id uuid not null,
      url_issued_at timestamptz not null,
      primary key (professional_id, video_id),
      foreign key (professional_id, video_id) references videos on delete cascade
    );
  `.execute(database);
}
