import { sql, type Kysely } from 'kysely';

/** Creates a table that is replicated to the phone. Released migrations call this, so its SQL must not change. */
export async function createSyncedTable(database: Kysely<unknown>, name: string, columnsSql: string): Promise<void> {
  await sql`
    create table ${sql.id(name)} (
      professional_id uuid not null references professionals on delete cascade,
      id uuid not null,
      version bigint not null,
      edited_version bigint not null,
      updated_at timestamptz not null,
      updated_by_client_id text,
      ${sql.raw(columnsSql)},
      primary key (professional_id, id)
    );
    create index on ${sql.id(name)} (professional_id, version);
  `.execute(database);
}
