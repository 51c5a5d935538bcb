import { parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/connection';
import type { Services } from '../services';
import type { Job } from './job';
import { createWorkerLogger } from './worker-logger';

const CONCURRENCY = 3;

/** Returns the function that stops the runner after its running jobs finish. */
export async function startJobRunner(services: Services, jobs: readonly Job[]): Promise<() => Promise<void>> {
  // graphile-worker relies on pg's default type parsers, so it cannot share the server's pool.
  const pool = createPool({ connectionString: services.config.databaseUrl, max: CONCURRENCY + 1 }, services.logger);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(services, payload)])),
    parsedCronItems: parseCronItems(
      // The next scheduled run repeats the work, so a failed run is not retried.
      jobs.flatMap(({ name, cronPattern }) =>
        cronPattern ? [{ task: name, match: cronPattern, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
      ),
    ),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
