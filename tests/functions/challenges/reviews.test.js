import { releaseExpiredClaims } from '../../../functions/challenges/releaseExpiredClaims.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import {
  buildClaim,
  claimSubmission,
  completeReview,
  createSubmission,
} from '../../support/server/challenges.js';
import { createMember, expectRefusal, findDocuments, getDocument } from '../../support/index.js';

let member;
let mentor;
let otherMentor;

beforeAll(async () => {
  [member, mentor, otherMentor] = await Promise.all([
    createMember({ tier: 'pro' }),
    createMember({ role: 'mentor' }),
    createMember({ role: 'mentor' }),
  ]);
});

function getSubmission({ id }) {
  return getDocument(`submissions/${id}`);
}

function createClaimedSubmission({ owner = member, remainingMs } = {}) {
  return createSubmission({ userId: owner.uid, ...buildClaim(mentor, remainingMs) });
}

describe('claims', () => {
  test('a claim puts the submission in review with its mentor', async () => {
    const submission = await createSubmission({ userId: member.uid });

    await claimSubmission(mentor, submission.id);

    expect(await getSubmission(submission)).toMatchObject({ state: 'in_review', reviewerId: mentor.uid });
  });

  test('a member who is not a mentor cannot claim', async () => {
    const submission = await createSubmission({ userId: mentor.uid });

    await expectRefusal(claimSubmission(member, submission.id), 'forbidden');
  });

  test('a mentor cannot claim their own submission', async () => {
    const submission = await createSubmission({ userId: mentor.uid });

    await expectRefusal(claimSubmission(mentor, submission.id), 'ownSubmission');
  });

  test('a second mentor cannot take an active claim', async () => {
    const submission = await createClaimedSubmission();

    await expectRefusal(claimSubmission(otherMentor, submission.id), 'alreadyClaimed');
  });

  test('a second mentor can take a claim that has timed out', async () => {
    const submission = await createClaimedSubmission({ remainingMs: -SECOND_MS });

    await claimSubmission(otherMentor, submission.id);

    expect(await getSubmission(submission)).toMatchObject({ reviewerId: otherMentor.uid });
  });

  test('a reviewed submission cannot be claimed', async () => {
    const submission = await createSubmission({ userId: member.uid, state: 'reviewed' });

    await expectRefusal(claimSubmission(mentor, submission.id), 'alreadyReviewed');
  });

  test('a released claim returns to the queue', async () => {
    const submission = await createClaimedSubmission();

    await mentor.callFunction('releaseSubmission', { submissionId: submission.id });

    expect(await getSubmission(submission)).toMatchObject({ state: 'submitted', reviewerId: null });
  });

  test("a mentor cannot release another mentor's claim", async () => {
    const submission = await createClaimedSubmission();

    await otherMentor.callFunction('releaseSubmission', { submissionId: submission.id });

    expect(await getSubmission(submission)).toMatchObject({ state: 'in_review', reviewerId: mentor.uid });
  });

  test('the schedule returns only timed-out claims to the queue', async () => {
    const expiredSubmission = await createClaimedSubmission({ remainingMs: -SECOND_MS });
    const activeSubmission = await createClaimedSubmission();

    await releaseExpiredClaims.handler({ nowMs: Date.now() });

    expect(await getSubmission(expiredSubmission)).toMatchObject({ state: 'submitted', reviewerId: null });
    expect(await getSubmission(activeSubmission)).toMatchObject({ state: 'in_review' });
  });
});

describe('reviews', () => {
  test('a review stores its score, text and pins', async () => {
    const submission = await createClaimedSubmission();
    const input = {
      score: 3,
      review: 'Clear idea.',
      pins: [{ imageIndex: 0, x: 0.7, y: 0.3, text: 'Thin' }],
    };

    await completeReview(mentor, submission.id, input);

    expect(await getSubmission(submission)).toMatchObject({ state: 'reviewed', ...input });
  });

  test('a review alerts the member', async () => {
    const { id, challengeId } = await createClaimedSubmission();

    await completeReview(mentor, id, { score: 2 });

    expect(await findDocuments('alerts', { refId: challengeId })).toMatchObject([
      { userId: member.uid, type: 'review', score: 2, read: false },
    ]);
  });

  test.each([
    [3, 0],
    [4, 25],
    [5, 25],
  ])('a score of %i pays a bonus of %i XP', async (score, bonusXp) => {
    const owner = await createMember({ tier: 'pro', xp: 0 });
    const submission = await createClaimedSubmission({ owner });

    await completeReview(mentor, submission.id, { score });

    expect(await getDocument(`users/${owner.uid}`)).toMatchObject({ xp: bonusXp });
  });

  test('a repeated review keeps the first score and pays the bonus once', async () => {
    const owner = await createMember({ tier: 'pro', xp: 0 });
    const submission = await createClaimedSubmission({ owner });

    await completeReview(mentor, submission.id, { score: 4 });
    await completeReview(mentor, submission.id, { score: 5 });

    expect(await getSubmission(submission)).toMatchObject({ score: 4, bonusXp: 25 });
    expect(await getDocument(`users/${owner.uid}`)).toMatchObject({ xp: 25 });
  });

  test("a free member's review shows no bonus", async () => {
    const submission = await createClaimedSubmission({ owner: await createMember() });

    await completeReview(mentor, submission.id, { score: 5 });

    expect(await getSubmission(submission)).not.toHaveProperty('bonusXp');
  });

  test('a review needs the claim', async () => {
    const submission = await createClaimedSubmission();

    await expectRefusal(completeReview(otherMentor, submission.id), 'claimLost');
  });

  test.each([
    ['a score of 0', { score: 0 }],
    ['a score of 6', { score: 6 }],
    ['a score of 3.5', { score: 3.5 }],
    ['blank text', { review: ' \u200F ' }],
    ['a pin on a missing image', { pins: [{ imageIndex: 1, x: 0.5, y: 0.5, text: 'Here' }] }],
    ['a pin without a note', { pins: [{ imageIndex: 0, x: 0.5, y: 0.5, text: '' }] }],
  ])('a review with %s is invalid', async (_description, input) => {
    const submission = await createClaimedSubmission();

    await expectRefusal(completeReview(mentor, submission.id, input), 'invalidInput');
  });
});
