import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { HOUR_MS } from '../../../functions/shared/time';
import { NETWORK_ERROR, createOutboxHarness } from './outboxHarness';

const TARGET_KEYS = ['first', 'second'];

const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('enqueue'), targetKey: fc.constantFrom(...TARGET_KEYS) }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(40_000) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('disconnect', 'reconnect', 'restart') }) },
);
const requestArbitrary = fc.record({
  outcome: fc.constantFrom('delivered', 'lostRequest', 'lostResponse'),
  latencyMs: fc.nat(35_000),
});

/** An idempotent server behind a network that follows `requests`, and is reliable once they run out. */
function createServer(requests) {
  const remainingRequests = [...requests];
  const committedItems = new Map();

  async function sendItem({ id, payload }) {
    const { outcome, latencyMs } = remainingRequests.shift() ?? { outcome: 'delivered', latencyMs: 0 };
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (outcome !== 'lostRequest' && !committedItems.has(id)) committedItems.set(id, payload);
    if (outcome !== 'delivered') throw NETWORK_ERROR;
  }

  return { sendItem, committedItems };
}

async function runEvents(events, server) {
  const harness = createOutboxHarness(server);
  const enqueuedPayloads = [];
  onlineManager.setOnline(true);
  let outbox = await harness.openOutbox();

  for (const [index, { type, targetKey, durationMs }] of events.entries()) {
    if (type === 'enqueue') {
      enqueuedPayloads.push({ targetKey, index });
      await outbox.enqueueItem({ type: 'message', targetKey, payload: { targetKey, index } });
    } else if (type === 'wait') await jest.advanceTimersByTimeAsync(durationMs);
    else if (type === 'restart') outbox = await harness.openOutbox();
    else onlineManager.setOnline(type === 'reconnect');
  }

  // The member reconnects, and taps Retry on whatever failed.
  onlineManager.setOnline(true);
  for (let retryCount = 0; retryCount < 20; retryCount += 1) {
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    outbox.store.getState().items.forEach(({ id }) => outbox.retryItem(id));
  }
  harness.stopOutbox();
  return enqueuedPayloads;
}

function groupByTarget(payloads) {
  return TARGET_KEYS.map((targetKey) => payloads.filter((payload) => payload.targetKey === targetKey));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('disconnects, lost responses and restarts lose, duplicate and reorder nothing', async () => {
  const listOptions = { maxLength: 30, size: 'max' };

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, listOptions),
      fc.array(requestArbitrary, listOptions),
      async (events, requests) => {
        const server = createServer(requests);

        const enqueuedPayloads = await runEvents(events, server);

        expect(groupByTarget([...server.committedItems.values()])).toEqual(groupByTarget(enqueuedPayloads));
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
