import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text not null
    );

    create table professionals (
      id uuid primary key,
      auth_user_id uuid not null unique references users on delete cascade,
      name text not null,
      photo_key text,
      bio text not null,
      disciplines text[] not null,
      session_types text[] not null,
      timezone text not null,
      status text not null check (status in ('pending', 'approved', 'rejected', 'suspended')),
      status_reason text,
      deletion_requested_at timestamptz,
      sync_version bigint not null default 0,
      sync_epoch uuid not null default gen_random_uuid(),
      created_at timestamptz not null
    );

    create table refresh_tokens (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (user_id);

    create table deleted_rows (
      professional_id uuid not null references professionals on delete cascade,
      version bigint not null,
      table_name text not null,
      row_id uuid not null,
      primary key (professional_id, version, table_name, row_id)
    );

    create table idempotency_keys (
      professional_id uuid not null references professionals on delete cascade,
      key text not null,
      response jsonb not null,
      created_at timestamptz not null,
      primary key (professional_id, key)
    );
  `.execute(database);
}
