import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const IDLE_ROUND_COUNT = 2;

/** Resolves once the functions worker reaches a new marker, with the invocations that it ran before. */
async function getInvocationCount(firestore) {
  const marker = await firestore.collection('devQueueMarkers').add({});
  for (;;) {
    const invocationCount = (await marker.get()).get('invocationCount');
    if (invocationCount !== undefined) return invocationCount;
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * Resolves once every queued trigger has run, and every trigger that those caused. `firestore` is an
 * Admin SDK instance. It relies on the single worker's queue, so it does not hold for parallel functions.
 */
export async function waitForTriggers(firestore) {
  let previousCount = await getInvocationCount(firestore);
  let idleRoundCount = 0;
  while (idleRoundCount < IDLE_ROUND_COUNT) {
    const count = await getInvocationCount(firestore);
    idleRoundCount = count === previousCount ? idleRoundCount + 1 : 0;
    previousCount = count;
  }
}
