import { setTimeout as sleep } from 'node:timers/promises';
import { MemoryLocker, type Lock, type Locker } from '@tus/server';
import type { Logger } from 'pino';
import { createPool } from '../../database/connection';
import { ApiError } from '../../http/api-error';

const LOCK_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

export type UploadLocker = Locker & {
  runWithLock<Result>(storageKey: string, task: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

/**
 * Gives one request at a time access to a video's file, across server processes. One connection outside the shared
 * pool holds every advisory lock of the process, so slow uploads cannot exhaust that pool. Advisory locks are
 * reentrant within a connection, so a `MemoryLocker` orders the requests of this process first.
 */
export function createUploadLocker(databaseUrl: string, logger: Logger): UploadLocker {
  const pool = createPool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0 }, logger);
  const processLocker = new MemoryLocker({ acquireLockTimeout: LOCK_TIMEOUT_MS });

  /** Polls, because a blocking call would also block the connection's other locks. */
  async function acquireAdvisoryLock(storageKey: string): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < LOCK_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      const result = await pool.query('select where pg_try_advisory_lock(hashtextextended($1, 0))', [storageKey]);
      if (result.rowCount === 1) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throwLockTimeout();
  }

  function newLock(storageKey: string): Lock {
    const processLock = processLocker.newLock(storageKey);
    return {
      async lock(signal, requestRelease) {
        await processLock.lock(signal, requestRelease).catch(throwLockTimeout);
        try {
          await acquireAdvisoryLock(storageKey);
        } catch (error) {
          await processLock.unlock();
          throw error;
        }
      },
      async unlock() {
        try {
          await pool.query('select pg_advisory_unlock(hashtextextended($1, 0))', [storageKey]);
        } finally {
          await processLock.unlock();
        }
      },
    };
  }

  return {
    newLock,
    async runWithLock(storageKey, task) {
      const fileLock = newLock(storageKey);
      await fileLock.lock(new AbortController().signal, () => undefined);
      try {
        return await task();
      } finally {
        await fileLock.unlock();
      }
    },
    close: () => pool.end(),
  };
}

function throwLockTimeout(): never {
  throw new ApiError(423, 'upload_locked', `Another request held the upload lock for ${LOCK_TIMEOUT_MS} ms`);
}
