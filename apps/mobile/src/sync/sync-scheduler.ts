import pLimit from 'p-limit';
import { getBackoffDelayMs } from './backoff';

export type SyncScheduler = {
  /** Resolves after a cycle that starts after this call. Rejects when that cycle fails. */
  runSync(): Promise<void>;
  /** `runSync` for callers that do not need the result. */
  requestSync(): void;
  stopScheduling(): void;
};

/** Runs one cycle at a time, merges the requests that arrive meanwhile, and retries a failed cycle with backoff. */
export function createSyncScheduler(runCycle: () => Promise<void>): SyncScheduler {
  const runSerially = pLimit(1);
  let waitingCycle: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runCycleWithRetry(): Promise<void> {
    waitingCycle = null;
    clearTimeout(retryTimer);
    if (isStopped) throw new Error('The sync scheduler is stopped');
    try {
      await runCycle();
      failureCount = 0;
    } catch (error) {
      if (!isStopped) retryTimer = setTimeout(requestSync, getBackoffDelayMs(failureCount++));
      throw error;
    }
  }

  function runSync(): Promise<void> {
    waitingCycle ??= runSerially(runCycleWithRetry);
    return waitingCycle;
  }

  function requestSync(): void {
    // A failed cycle has already scheduled its retry.
    runSync().catch(() => undefined);
  }

  return {
    runSync,
    requestSync,
    stopScheduling() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
