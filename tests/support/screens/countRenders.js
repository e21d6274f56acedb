import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS } from '../../../functions/shared/time';
import { waitForTriggers, waitUntil } from '../app';

const IDLE_PERIOD_MS = 1000;
const MEASUREMENT_MAX_MS = 15_000;

async function waitUntilIdle() {
  await waitForTriggers();
  await waitUntil(
    async () => (await renderProbe.measureRenders(() => delay(IDLE_PERIOD_MS))).commitCount === 0,
  );
}

/** Returns the number of mounts and re-renders from `action` until its triggers have run. */
export async function countRenders(action) {
  // Components that show a time re-render as each minute starts, so a measurement stays within one minute.
  await waitUntil(async () => {
    await waitUntilIdle();
    return MINUTE_MS - (Date.now() % MINUTE_MS) > MEASUREMENT_MAX_MS;
  });

  const sample = await renderProbe.measureRenders(async () => {
    await action();
    await waitForTriggers();
    await delay(IDLE_PERIOD_MS);
  });
  return sample.rerenderCount + sample.mountCount;
}
