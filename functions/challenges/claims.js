import { getReference, readDocument, runTransaction } from '../core/documents.js';

/** The fields of a submission that waits in the queue. */
export const UNCLAIMED_FIELDS = { state: 'submitted', reviewerId: null, claimExpiresAt: null };

/** Returns a claimed submission to the queue if `shouldRelease(submission)` holds inside the transaction. */
export function releaseClaim(submissionId, shouldRelease) {
  return runTransaction(async (transaction) => {
    const reference = getReference('submissions', submissionId);
    const submission = await readDocument(reference, transaction);
    if (submission?.state === 'in_review' && shouldRelease(submission)) {
      transaction.update(reference, UNCLAIMED_FIELDS);
    }
  });
}
