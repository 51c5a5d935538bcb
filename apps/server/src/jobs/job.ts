import type { Instant } from '@tutor/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Services } from '../services';

/** A job can run more than once, on any server process, so `run` must be idempotent. */
export type Job = {
  name: string;
  /** A crontab pattern in UTC, for a job that repeats. */
  cronPattern?: string;
  run(services: Services, payload: unknown): Promise<void>;
};

type EnqueueOptions = { runAt?: Instant; maxAttempts?: number };

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  database: Database,
  name: string,
  payload: object,
  { runAt, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at := ${runAt ?? null}, max_attempts := ${maxAttempts ?? null}
    )
  `.execute(database);
}
