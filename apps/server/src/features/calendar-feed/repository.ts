import type { Instant, Session } from '@tutor/domain';
import { sql } from 'kysely';
import type { AccountScope, Database } from '../../database/schema';

const MAX_EVENT_COUNT = 5_000;

type FeedTables = { calendarFeeds: { professionalId: string; token: string } };

export type FeedEvent = Pick<Session, 'id' | 'startsAt' | 'durationMin' | 'type' | 'location'> & {
  studentName: string;
  /** Increases when the session or its student changes. */
  version: number;
  updatedAt: Instant;
};

export async function findFeedToken({ database, professionalId }: AccountScope): Promise<string | null> {
  const feed = await database
    .withTables<FeedTables>()
    .selectFrom('calendarFeeds')
    .select('token')
    .where('professionalId', '=', professionalId)
    .executeTakeFirst();
  return feed?.token ?? null;
}

/** Keeps an existing token, so a repeated request does not end a subscription. */
export async function insertFeedToken({ database, professionalId }: AccountScope, token: string): Promise<void> {
  await database
    .withTables<FeedTables>()
    .insertInto('calendarFeeds')
    .values({ professionalId, token })
    .onConflict((conflict) => conflict.column('professionalId').doNothing())
    .execute();
}

export async function updateFeedToken({ database, professionalId }: AccountScope, token: string): Promise<void> {
  await database
    .withTables<FeedTables>()
    .updateTable('calendarFeeds')
    .set({ token })
    .where('professionalId', '=', professionalId)
    .execute();
}

export async function deleteFeedToken({ database, professionalId }: AccountScope): Promise<void> {
  await database
    .withTables<FeedTables>()
    .deleteFrom('calendarFeeds')
    .where('professionalId', '=', professionalId)
    .execute();
}

export async function findApprovedProfessionalId(database: Database, token: string): Promise<string | null> {
  const feed = await database
    .withTables<FeedTables>()
    .selectFrom('calendarFeeds')
    .innerJoin('professionals', 'professionals.id', 'calendarFeeds.professionalId')
    .select('professionalId')
    .where('token', '=', token)
    .where('status', '=', 'approved')
    .executeTakeFirst();
  return feed?.professionalId ?? null;
}

/** Cancelled sessions are left out, which removes them from a subscribed calendar. */
export async function listFeedEvents(
  { database, professionalId }: AccountScope,
  rangeStart: Instant,
): Promise<FeedEvent[]> {
  const { rows } = await sql<FeedEvent>`
    select sessions.id, starts_at, duration_min, type, location, students.name as student_name,
      greatest(sessions.version, students.version) as version,
      greatest(sessions.updated_at, students.updated_at) as updated_at
    from sessions
    join students on (students.professional_id, students.id) = (sessions.professional_id, sessions.student_id)
    where sessions.professional_id = ${professionalId} and starts_at >= ${rangeStart} and sessions.status <> 'cancelled'
    order by starts_at, sessions.id
    limit ${MAX_EVENT_COUNT}
  `.execute(database);
  return rows;
}
