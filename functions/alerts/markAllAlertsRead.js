import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { runTransaction } from '../core/documents.js';
import { MINUTE_MS } from '../shared/time.js';

const WRITE_PAGE_SIZE = 500;

function markPageRead(pageQuery) {
  return runTransaction(async (transaction) => {
    const { docs } = await transaction.get(pageQuery);
    docs.forEach((snapshot) => transaction.update(snapshot.ref, { read: true }));
    return docs.length;
  });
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
      .limit(WRITE_PAGE_SIZE);

    let markedCount;
    do {
      markedCount = await markPageRead(pageQuery);
    } while (markedCount === WRITE_PAGE_SIZE);
  },
});
