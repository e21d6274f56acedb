import {
  buildClaim,
  claimSubmission,
  completeReview,
  createChallenge,
  createSubmission,
  submitChallenge,
} from '../support/server/challenges.js';
import { createMember, findDocuments, getDocument } from '../support/index.js';

let mentors;

beforeAll(async () => {
  mentors = await Promise.all([createMember({ role: 'mentor' }), createMember({ role: 'mentor' })]);
});

/** Returns 'fulfilled', or the reason of the refusal, for each of `calls`. */
async function getOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map((result) => result.reason?.details?.reason ?? result.status);
}

test('of two mentors who claim at once, exactly one gets the submission', async () => {
  const submission = await createSubmission({ userId: (await createMember()).uid });

  const outcomes = await getOutcomes(mentors.map((mentor) => claimSubmission(mentor, submission.id)));

  expect([...outcomes].sort()).toEqual(['alreadyClaimed', 'fulfilled']);
  const { reviewerId } = await getDocument(`submissions/${submission.id}`);
  expect(reviewerId).toBe(mentors[outcomes.indexOf('fulfilled')].uid);
});

test('an edit that races a claim is stored before it or refused, and the claim holds', async () => {
  const member = await createMember();
  const submission = await createSubmission({ userId: member.uid, note: 'Original' });

  const [editOutcome] = await getOutcomes([
    submitChallenge(member, submission.challengeId, { note: 'Edited' }),
    claimSubmission(mentors[0], submission.id),
  ]);

  const { note, state } = await getDocument(`submissions/${submission.id}`);
  expect([
    { editOutcome: 'fulfilled', note: 'Edited', state: 'in_review' },
    { editOutcome: 'submissionLocked', note: 'Original', state: 'in_review' },
  ]).toContainEqual({ editOutcome, note, state });
});

test('two submissions at once make one submission and one award', async () => {
  const member = await createMember({ tier: 'pro', xp: 0 });
  const challenge = await createChallenge({ xp: 50 });

  await Promise.all([submitChallenge(member, challenge.id), submitChallenge(member, challenge.id)]);

  expect(await findDocuments('submissions', { challengeId: challenge.id })).toHaveLength(1);
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ xp: 50 });
});

test('a review sent twice at once pays the bonus once', async () => {
  const member = await createMember({ tier: 'pro', xp: 0 });
  const submission = await createSubmission({ userId: member.uid, ...buildClaim(mentors[0]) });

  await Promise.all([completeReview(mentors[0], submission.id), completeReview(mentors[0], submission.id)]);

  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ xp: 25 });
});
