import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'session_records',
    `session_id uuid not null,
     summary text not null,
     goals text,
     next_steps text,
     private boolean not null,
     created_at timestamptz not null,
     foreign key (professional_id, session_id) references sessions`,
  );
  await createSyncedTable(
    database,
    'messages',
    `student_id uuid not null,
     kind text not null check (kind in ('note', 'question', 'plan', 'update')),
     body text not null,
     session_id uuid,
     video_id uuid,
     created_at timestamptz not null,
     foreign key (professional_id, student_id) references students,
     foreign key (professional_id, session_id) references sessions,
     foreign key (professional_id, video_id) references videos`,
  );
  await sql`
    create index on session_records (professional_id, session_id);
    create index on messages (professional_id, session_id) where session_id is not null;
    create index on messages (professional_id, video_id) where video_id is not null;
  `.execute(database);
}
