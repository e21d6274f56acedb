import { definePagedJob } from '../../functions/core/definePagedJob.js';
import { DAY_MS } from '../../functions/shared/time.js';
import { createId, findDocuments } from '../support/index.js';

/** No deployed trigger watches the job's collection, so its page waits as one whose retries have run out. */
async function startStalledJob() {
  const collection = createId('jobs');
  const job = definePagedJob({ collection, processPage: () => null });
  await job.startJob({ userId: 'member' });
  const [page] = await findDocuments(collection);
  return { collection, job, page };
}

test('a page older than a day is queued again with its state', async () => {
  const { collection, job, page } = await startStalledJob();

  await job.restartSchedule.handler({ nowMs: Date.now() + 2 * DAY_MS });

  expect(await findDocuments(collection)).toEqual([
    { id: expect.not.stringMatching(page.id), state: page.state },
  ]);
});

test('a recent page is not queued again', async () => {
  const { collection, job, page } = await startStalledJob();

  await job.restartSchedule.handler({ nowMs: Date.now() });

  expect(await findDocuments(collection)).toEqual([page]);
});
