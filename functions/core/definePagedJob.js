import { getFirestore } from 'firebase-admin/firestore';

import { defineRestartSchedule } from './defineRestartSchedule.js';
import { defineCreateTrigger } from './defineTrigger.js';
import { getReference, readDocument, runTransaction } from './documents.js';

/**
 * Defines work of unbounded size. Each page is a document in `collection`, so an interrupted page is
 * retried alone. `processPage({ state, dependencies })` must be idempotent, and returns the next page's
 * state, or null after the last page.
 *
 * Export `trigger` from the feature's index. Start the job with `startJob(state, transaction?)`.
 * A job that must finish also exports `restartSchedule`.
 */
export function definePagedJob({ collection, processPage }) {
  function startJob(state, transaction) {
    const reference = getFirestore().collection(collection).doc();
    return transaction ? transaction.create(reference, { state }) : reference.create({ state });
  }

  const trigger = defineCreateTrigger({
    document: `${collection}/{pageId}`,
    async handler({ params, dependencies }) {
      const reference = getReference(collection, params.pageId);
      const page = await readDocument(reference);
      if (!page) return;

      const nextState = await processPage({ state: page.state, dependencies });
      await runTransaction(async (transaction) => {
        if (!(await readDocument(reference, transaction))) return;
        transaction.delete(reference);
        if (nextState) startJob(nextState, transaction);
      });
    },
  });

  return { trigger, restartSchedule: defineRestartSchedule(collection), startJob };
}
