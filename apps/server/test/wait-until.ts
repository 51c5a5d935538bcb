import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Condition was still false after timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
