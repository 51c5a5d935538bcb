import type { Instant, Video } from '@tutor/domain';
import { sql } from 'kysely';
import { getRow, selectRows } from '../../database/read-rows';
import type { AccountScope, Database } from '../../database/schema';

export type VideoReference = { professionalId: string; videoId: string };

/** An upload has a row from its first URL until it is ready or failed. A clip that waits on a phone has none. */
type UploadTables = { videoUploads: VideoReference & { urlIssuedAt: Instant } };

export function getVideo(database: Database, { professionalId, videoId }: VideoReference): Promise<Video> {
  return getRow({ database, professionalId }, 'videos', videoId);
}

/** Unknown ids are omitted. */
export function listVideosByIds(scope: AccountScope, ids: readonly string[]): Promise<Video[]> {
  return selectRows(scope, 'videos', sql`id = any(${ids})`);
}

export async function saveUpload(database: Database, reference: VideoReference, urlIssuedAt: Instant): Promise<void> {
  await database
    .withTables<UploadTables>()
    .insertInto('videoUploads')
    .values({ ...reference, urlIssuedAt })
    .onConflict((conflict) => conflict.columns(['professionalId', 'videoId']).doUpdateSet({ urlIssuedAt }))
    .execute();
}

export async function findUrlIssuedAt(database: Database, reference: VideoReference): Promise<Instant | null> {
  const upload = await database
    .withTables<UploadTables>()
    .selectFrom('videoUploads')
    .select('urlIssuedAt')
    .where((expression) => expression.and(reference))
    .executeTakeFirst();
  return upload?.urlIssuedAt ?? null;
}

export function listUploadsIssuedBefore(database: Database, cutoff: Instant): Promise<VideoReference[]> {
  return database
    .withTables<UploadTables>()
    .selectFrom('videoUploads')
    .select(['professionalId', 'videoId'])
    .where('urlIssuedAt', '<', cutoff)
    .execute();
}

export async function deleteUpload(database: Database, reference: VideoReference): Promise<void> {
  await database
    .withTables<UploadTables>()
    .deleteFrom('videoUploads')
    .where((expression) => expression.and(reference))
    .execute();
}
