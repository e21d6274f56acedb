import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { CLAIM_DURATION_MS, hasActiveClaim } from '../shared/challenges.js';

function assertClaimable(submission, caller) {
  if (submission.userId === caller.id) {
    throw createRefusal('ownSubmission', `submissions/${submission.id} belongs to the caller`);
  }
  if (submission.state === 'reviewed') {
    throw createRefusal('alreadyReviewed', `submissions/${submission.id} has state reviewed`);
  }
  if (hasActiveClaim(submission, Date.now()) && submission.reviewerId !== caller.id) {
    throw createRefusal('alreadyClaimed', `submissions/${submission.id} has another reviewerId`);
  }
}

/** Reserves a submission for the caller for CLAIM_DURATION_MS. Claiming it again restarts that time. */
export const claimSubmission = defineCallable({
  access: 'mentor',
  schema: z.object({ submissionId: idSchema }),
  handler: ({ input, caller }) =>
    runTransaction(async (transaction) => {
      const reference = getReference('submissions', input.submissionId);
      assertClaimable(await requireDocument(reference, transaction), caller);

      transaction.update(reference, {
        state: 'in_review',
        reviewerId: caller.id,
        claimExpiresAt: Timestamp.fromMillis(Date.now() + CLAIM_DURATION_MS),
      });
    }),
});
