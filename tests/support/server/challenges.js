import { getSubmissionId } from '../../../functions/shared/challenges.js';
import { toImageFields } from '../../../functions/shared/images.js';
import { DAY_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { adminFirestore } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { buildImage, createDocument } from '../core/factories.js';
import { createMember } from '../core/members.js';

/** The challenge is open and free. It opened last, so it is the one that Home shows. */
export function createChallenge({ id = createId('challenge'), ...fields } = {}) {
  return createDocument('challenges', {
    id,
    titleAr: `تحدٍّ ${id}`,
    titleEn: `Challenge ${id}`,
    brief: 'Design a logo for a bookshop.',
    opensAt: new Date(),
    closesAt: new Date(Date.now() + 2.5 * DAY_MS),
    proOnly: false,
    xp: 50,
    ...fields,
  });
}

/** Without `challengeId` the submission gets a new challenge. */
export async function createSubmission({ userId, challengeId, images = [buildImage()], ...fields }) {
  const submittedChallengeId = challengeId ?? (await createChallenge()).id;
  return createDocument('submissions', {
    id: getSubmissionId(submittedChallengeId, userId),
    challengeId: submittedChallengeId,
    userId,
    ...toImageFields(images),
    note: createId('Note '),
    requestId: createId('request'),
    state: 'submitted',
    reviewerId: null,
    claimExpiresAt: null,
    submittedAt: new Date(),
    ...fields,
  });
}

/** Returns the fields of a submission that `mentor` has claimed for `remainingMs` more. */
export function buildClaim(mentor, remainingMs = DAY_MS) {
  return { state: 'in_review', reviewerId: mentor.uid, claimExpiresAt: new Date(Date.now() + remainingMs) };
}

export function submitChallenge(member, challengeId, input) {
  const defaults = {
    challengeId,
    requestId: createId('request'),
    images: [buildImage()],
    note: 'An open fan',
  };
  return member.callFunction('submitChallenge', { ...defaults, ...input });
}

export function claimSubmission(mentor, submissionId) {
  return mentor.callFunction('claimSubmission', { submissionId });
}

export function completeReview(mentor, submissionId, input) {
  const defaults = { submissionId, score: 4, review: 'The pages read at once.', pins: [] };
  return mentor.callFunction('completeSubmissionReview', { ...defaults, ...input });
}

/** Returns a `submittedAt` that is older on every call, so a test's submission is first in the shared queue. */
export function getOldestQueueDate() {
  return new Date(-Date.now());
}

/** Creates a submission by a new member, first in the review queue. */
export async function createQueuedSubmission(fields) {
  const author = await createMember();
  const submission = await createSubmission({
    userId: author.uid,
    submittedAt: getOldestQueueDate(),
    ...fields,
  });
  return { ...submission, authorName: author.displayName, path: `submissions/${submission.id}` };
}

export function closeChallenge(challengeId) {
  return adminFirestore
    .doc(`challenges/${challengeId}`)
    .update({ closesAt: new Date(Date.now() - SECOND_MS) });
}
