import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sign_up_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table password_reset_tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on password_reset_tokens (user_id);

    -- rate-limiter-flexible requires these columns in this order. expire is in epoch milliseconds.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
