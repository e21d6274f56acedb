// Node's own timers and clock, which Jest's fake timers leave alone.
import { performance } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

export const WAIT_TIMEOUT_MS = 45_000;

/** Calls `check` until it neither throws nor returns false or null, and returns its result. */
export async function waitUntil(check, { timeoutMs = WAIT_TIMEOUT_MS, intervalMs = POLL_INTERVAL_MS } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
      throw new Error(`check still returned ${result} after ${timeoutMs} ms: ${check}`);
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await delay(intervalMs);
  }
}
