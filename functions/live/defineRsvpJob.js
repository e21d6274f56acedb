import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { definePagedJob } from '../core/definePagedJob.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';

const JOB_PAGE_SIZE = 200;

/**
 * Defines a job that runs `processRsvp(transaction, { session, rsvp })` for each RSVP snapshot of a session;
 * `session` is null once it has been deleted. Start it with `startJob({ sessionId })`.
 */
export function defineRsvpJob({ collection, processRsvp }) {
  function processPage({ state: { sessionId, lastId } }) {
    const rsvpsQuery = getFirestore()
      .collection('rsvps')
      .where('sessionId', '==', sessionId)
      .orderBy(FieldPath.documentId())
      .limit(JOB_PAGE_SIZE);

    return runTransaction(async (transaction) => {
      const session = await readDocument(getReference('liveSessions', sessionId), transaction);
      const { docs } = await transaction.get(lastId ? rsvpsQuery.startAfter(lastId) : rsvpsQuery);

      docs.forEach((rsvp) => processRsvp(transaction, { session, rsvp }));
      return docs.length < JOB_PAGE_SIZE ? null : { sessionId, lastId: docs.at(-1).id };
    });
  }

  return definePagedJob({ collection, processPage });
}
