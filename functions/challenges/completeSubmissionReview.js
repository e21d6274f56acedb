import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { recordActivity } from '../achievements/recordActivity.js';
import { setAlert } from '../alerts/setAlert.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createTextSchema, idSchema, pinSchema } from '../core/schemas.js';
import { isClaimedBy, SCORE_MAX, TOP_REVIEW_MIN_SCORE, TOP_REVIEW_XP } from '../shared/challenges.js';
import { getImages } from '../shared/images.js';
import { REVIEW_MAX_LENGTH, REVIEW_PIN_MAX_COUNT, REVIEW_PIN_MAX_LENGTH } from '../shared/limits.js';

function assertPinsOnImages(pins, imageCount) {
  const invalidPin = pins.find((pin) => pin.imageIndex >= imageCount);
  if (invalidPin) {
    const message = `imageIndex must be below ${imageCount}, received ${invalidPin.imageIndex}`;
    throw createRefusal('invalidInput', message, { field: 'pins' });
  }
}

/** Returns the submission with its stored score. */
async function saveReview(transaction, { input, caller }) {
  const { submissionId, score, review, pins } = input;
  const reference = getReference('submissions', submissionId);
  const submission = await requireDocument(reference, transaction);
  const isRetry = submission.state === 'reviewed' && submission.reviewerId === caller.id;
  if (isRetry) return submission;

  if (!isClaimedBy(submission, caller.id)) {
    throw createRefusal('claimLost', `submissions/${submissionId} is not claimed by users/${caller.id}`);
  }
  const images = getImages(submission);
  assertPinsOnImages(pins, images.length);

  transaction.update(reference, {
    state: 'reviewed',
    claimExpiresAt: null,
    score,
    review,
    pins,
    reviewedAt: FieldValue.serverTimestamp(),
  });
  // The alert names no actor, so a block between member and mentor cannot hide the result.
  setAlert(transaction, {
    id: `review_${submissionId}`,
    userId: submission.userId,
    type: 'review',
    refId: submission.challengeId,
    score,
    thumbUrl: images[0].thumbUrl,
  });
  return { ...submission, score };
}

async function awardTopReview({ id, userId, challengeId }) {
  const { awardedXp } = await recordActivity({
    userId,
    kind: 'topReview',
    itemId: challengeId,
    xp: TOP_REVIEW_XP,
  });
  if (awardedXp > 0) await getReference('submissions', id).update({ bonusXp: awardedXp });
}

export const completeSubmissionReview = defineCallable({
  access: 'mentor',
  schema: z.object({
    submissionId: idSchema,
    score: z.int().min(1).max(SCORE_MAX),
    review: createTextSchema(REVIEW_MAX_LENGTH),
    pins: z
      .array(pinSchema.extend({ text: createTextSchema(REVIEW_PIN_MAX_LENGTH) }))
      .max(REVIEW_PIN_MAX_COUNT),
  }),
  async handler({ input, caller }) {
    const submission = await runTransaction((transaction) => saveReview(transaction, { input, caller }));
    if (submission.score >= TOP_REVIEW_MIN_SCORE) await awardTopReview(submission);
  },
});
