import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { MINUTE_MS } from '../shared/time.js';

const PAGE_SIZE = 2000;
const BATCH_SIZE = 500;

// An alert that is raised again after the query must stay unread, so a change to it fails its batch.
// The app's outbox then repeats the call.
function markBatchRead(snapshots) {
  const batch = getFirestore().batch();
  snapshots.forEach(({ ref, updateTime }) =>
    batch.update(ref, { read: true }, { lastUpdateTime: updateTime }),
  );
  return batch.commit();
}

/** Returns the number of alerts that it marked. */
async function markPageRead(pageQuery) {
  const { docs } = await pageQuery.get();
  const commits = [];
  for (let startIndex = 0; startIndex < docs.length; startIndex += BATCH_SIZE) {
    commits.push(markBatchRead(docs.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  await Promise.all(commits);
  return docs.length;
}

/** `untilMs` is the time of the newest alert that the caller saw; later alerts stay unread. */
export const markAllAlertsRead = defineCallable({
  access: 'member',
  schema: z.object({ untilMs: z.number().min(0) }),
  rateLimit: { maxCount: 20, windowMs: MINUTE_MS },
  async handler({ input, caller }) {
    // `createdAt` has microseconds, so the bound is the millisecond after `untilMs`.
    const upperBoundMs = Math.floor(Math.min(input.untilMs, Date.now())) + 1;
    const pageQuery = getFirestore()
      .collection('alerts')
      .where('userId', '==', caller.id)
      .where('read', '==', false)
      .where('createdAt', '<', Timestamp.fromMillis(upperBoundMs))
      .orderBy('createdAt', 'desc')
      .select()
      .limit(PAGE_SIZE);

    let markedCount;
    do {
      markedCount = await markPageRead(pageQuery);
    } while (markedCount === PAGE_SIZE);
  },
});
