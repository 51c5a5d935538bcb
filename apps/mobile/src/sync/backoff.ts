const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** The jitter keeps every phone from reconnecting at the same moment after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
