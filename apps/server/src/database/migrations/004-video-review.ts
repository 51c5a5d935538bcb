import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'analyses',
    `video_id uuid not null,
     title text not null,
     summary text not null,
     created_at timestamptz not null,
     foreign key (professional_id, video_id) references videos`,
  );
  await createSyncedTable(
    database,
    'annotations',
    `video_id uuid not null,
     at_seconds double precision not null check (at_seconds >= 0),
     text text not null,
     drawing jsonb,
     foreign key (professional_id, video_id) references videos`,
  );
  await sql`
    create index on analyses (professional_id, video_id);
    create index on annotations (professional_id, video_id);
  `.execute(database);
}
