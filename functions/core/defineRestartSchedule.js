import { getFirestore } from 'firebase-admin/firestore';

import { DAY_MS } from '../shared/time.js';
import { defineSchedule } from './defineTrigger.js';
import { runTransaction } from './documents.js';

const RESTART_MAX_COUNT = 100;

/**
 * Firebase stops retrying an event after a day. This schedule recreates each document that has been in the
 * queue `collection` for longer, which runs its create trigger again.
 */
export function defineRestartSchedule(collection) {
  return defineSchedule({
    schedule: 'every 6 hours',
    handler: ({ nowMs }) =>
      runTransaction(async (transaction) => {
        const queue = getFirestore().collection(collection);
        const { docs } = await transaction.get(queue.limit(RESTART_MAX_COUNT));
        for (const snapshot of docs.filter(({ createTime }) => nowMs - createTime.toMillis() > DAY_MS)) {
          transaction.delete(snapshot.ref);
          transaction.create(queue.doc(), snapshot.data());
        }
      }),
  });
}
