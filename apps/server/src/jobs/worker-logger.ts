import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's warnings and errors. Its info level logs every completed job. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
  });
}
