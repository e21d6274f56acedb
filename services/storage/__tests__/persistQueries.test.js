import { DAY_MS } from '../../../functions/shared/time';
import { createMemoryStorage } from '../../../tests/support/fakes/memoryStorage';
import { createQueryClient } from '../../session/createQueryClient';
import { openStorageArea } from '../openStorageArea';
import { CACHE_MAX_BYTES, TRANSIENT_QUERY_OPTIONS, persistQueries } from '../persistQueries';

const LARGE_TEXT = 'م'.repeat(100_000);

let storage;

async function launchClient() {
  const queryClient = createQueryClient();
  persistQueries(queryClient, await openStorageArea(storage, 'query:'));
  return queryClient;
}

async function countStoredBytes() {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return new TextEncoder().encode(entries.flat().join('')).length;
}

function fillCache(queryClient) {
  for (let index = 0; index < 40; index += 1) {
    queryClient.setQueryData(['lesson', index], LARGE_TEXT, { updatedAt: Date.now() - 40 + index });
  }
}

beforeEach(() => {
  storage = createMemoryStorage();
});

test('a result is there after a restart', async () => {
  (await launchClient()).setQueryData(['post', 'p1'], { title: 'ملصق' });

  expect((await launchClient()).getQueryData(['post', 'p1'])).toEqual({ title: 'ملصق' });
});

test('a restored result is stale, so that its screen refreshes it', async () => {
  (await launchClient()).setQueryData(['post', 'p1'], {});

  expect((await launchClient()).getQueryState(['post', 'p1']).isInvalidated).toBe(true);
});

test('only the first page of a paged result is stored', async () => {
  (await launchClient()).setQueryData(['feed'], { pages: ['first', 'second'], pageParams: [null, 'c'] });

  expect((await launchClient()).getQueryData(['feed'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('a transient result is not stored', async () => {
  const queryClient = await launchClient();

  await queryClient.fetchQuery({ queryKey: ['reports'], queryFn: () => [], ...TRANSIENT_QUERY_OPTIONS });

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a result older than 30 days is dropped', async () => {
  (await launchClient()).setQueryData(['post', 'p1'], {}, { updatedAt: Date.now() - 31 * DAY_MS });

  expect((await launchClient()).getQueryData(['post', 'p1'])).toBeUndefined();
});

test('the stored results stay within CACHE_MAX_BYTES', async () => {
  fillCache(await launchClient());

  expect(await countStoredBytes()).toBeLessThanOrEqual(CACHE_MAX_BYTES);
});

test('a full cache evicts its oldest results first', async () => {
  fillCache(await launchClient());

  const queryClient = await launchClient();

  expect([0, 39].map((index) => queryClient.getQueryData(['lesson', index]))).toEqual([
    undefined,
    LARGE_TEXT,
  ]);
});

test('a corrupt result does not affect the others', async () => {
  (await launchClient()).setQueryData(['post', 'p1'], { title: 'kept' });
  await storage.setItem('query:broken', '{"queryKey":[');

  expect((await launchClient()).getQueryData(['post', 'p1'])).toEqual({ title: 'kept' });
});

test('full storage leaves the result in memory', async () => {
  const queryClient = await launchClient();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  queryClient.setQueryData(['post', 'p1'], { title: 'shown' });

  expect(queryClient.getQueryData(['post', 'p1'])).toEqual({ title: 'shown' });
});
