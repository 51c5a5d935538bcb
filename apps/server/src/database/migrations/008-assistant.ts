import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table assistant_turns (
      professional_id uuid not null references professionals on delete cascade,
      id uuid not null,
      sequence_number bigint generated always as identity,
      role text not null check (role in ('user', 'assistant')),
      content text not null,
      proposal jsonb,
      context_student_id uuid,
      context_session_id uuid,
      context_version bigint not null,
      created_at timestamptz not null,
      primary key (professional_id, id),
      foreign key (professional_id, context_student_id) references students on delete cascade,
      foreign key (professional_id, context_session_id) references sessions on delete cascade
    );
    create index on assistant_turns (professional_id, sequence_number);
    create index on assistant_turns (professional_id, context_student_id, sequence_number);

    create table assistant_requests (
      id uuid primary key,
      professional_id uuid not null references professionals on delete cascade,
      requested_at timestamptz not null
    );
    create index on assistant_requests (professional_id);

    -- The sync version at which a student's set of records last changed.
    create table student_record_versions (
      professional_id uuid not null references professionals on delete cascade,
      student_id uuid not null,
      version bigint not null,
      primary key (professional_id, student_id)
    );

    -- Triggers maintain it, because a writer that forgot to would resend private or deleted text to the model.
    -- During an account deletion the professional's row is already gone, so nothing is inserted.
    create function stamp_student_record_version(target_professional_id uuid, target_student_id uuid)
    returns void language sql as $$
      insert into student_record_versions
      select id, target_student_id, sync_version from professionals where id = target_professional_id
      on conflict (professional_id, student_id) do update set version = excluded.version
      where student_record_versions.version < excluded.version
    $$;

    create function handle_record_change() returns trigger language plpgsql as $$
      begin
        perform stamp_student_record_version(professional_id, student_id) from sessions
        where professional_id = coalesce(new.professional_id, old.professional_id)
          and id = coalesce(new.session_id, old.session_id);
        return null;
      end
    $$;
    create trigger record_changed after insert or update or delete on session_records
    for each row execute function handle_record_change();

    create function handle_session_student_change() returns trigger language plpgsql as $$
      begin
        if exists (select from session_records where professional_id = new.professional_id and session_id = new.id) then
          perform stamp_student_record_version(old.professional_id, old.student_id);
          perform stamp_student_record_version(new.professional_id, new.student_id);
        end if;
        return null;
      end
    $$;
    create trigger session_student_changed after update of student_id on sessions
    for each row when (old.student_id <> new.student_id) execute function handle_session_student_change();
  `.execute(database);
}
