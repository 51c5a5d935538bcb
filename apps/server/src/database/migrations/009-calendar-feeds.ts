import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The token is not hashed, because the app shows the link again on every device of the account.
  await sql`
    create table calendar_feeds (
      professional_id uuid primary key references professionals on delete cascade,
      token text not null unique
    );
  `.execute(database);
}
