import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { recordActivity } from '../achievements/recordActivity.js';
import { assertOwnMediaUrls } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createOptionalTextSchema, idSchema, imagesSchema } from '../core/schemas.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { getChallengeXp, getSubmissionBlocker, getSubmissionId } from '../shared/challenges.js';
import { getImageFileUrls, getImages, toImageFields } from '../shared/images.js';
import { SUBMISSION_NOTE_MAX_LENGTH } from '../shared/limits.js';
import { HOUR_MS } from '../shared/time.js';
import { UNCLAIMED_FIELDS } from './claims.js';

function getReplacedFileUrls(submission, images) {
  const keptUrls = getImageFileUrls(images);
  return getImageFileUrls(getImages(submission)).filter((url) => !keptUrls.includes(url));
}

/** Returns the challenge. */
async function saveSubmission(transaction, { input, caller }) {
  const { challengeId, requestId, images, note } = input;
  const reference = getReference('submissions', getSubmissionId(challengeId, caller.id));
  const challenge = await requireDocument(getReference('challenges', challengeId), transaction);
  const submission = await readDocument(reference, transaction);
  // A retry of a request that was stored succeeds, even after the deadline or a claim.
  if (submission?.requestId === requestId) return challenge;

  const blocker = getSubmissionBlocker({ user: caller, challenge, submission, nowMs: Date.now() });
  if (blocker) throw createRefusal(blocker, `${reference.path} cannot be written: ${blocker}`);

  const workFields = { ...toImageFields(images), note, requestId };
  if (submission) {
    // An edit keeps `submittedAt`, and with it the submission's position in the queue.
    transaction.update(reference, workFields);
    releaseMedia(transaction, getReplacedFileUrls(submission, images));
  } else {
    transaction.create(reference, {
      ...workFields,
      ...UNCLAIMED_FIELDS,
      challengeId,
      userId: caller.id,
      submittedAt: FieldValue.serverTimestamp(),
    });
  }
  return challenge;
}

/** Creates the caller's submission to a challenge, or replaces its images and note. */
export const submitChallenge = defineCallable({
  access: 'member',
  schema: z.object({
    challengeId: idSchema,
    requestId: idSchema,
    images: imagesSchema.min(1),
    note: createOptionalTextSchema(SUBMISSION_NOTE_MAX_LENGTH),
  }),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
  async handler({ input, caller }) {
    assertOwnMediaUrls(caller, getImageFileUrls(input.images));
    const challenge = await runTransaction((transaction) => saveSubmission(transaction, { input, caller }));

    await recordActivity({
      userId: caller.id,
      kind: 'challenge',
      itemId: challenge.id,
      xp: getChallengeXp(challenge),
    });
  },
});
