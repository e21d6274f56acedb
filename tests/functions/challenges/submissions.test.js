import { getSubmissionId } from '../../../functions/shared/challenges.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import {
  buildClaim,
  closeChallenge,
  createChallenge,
  createSubmission,
  submitChallenge,
} from '../../support/server/challenges.js';
import {
  buildImage,
  createMember,
  expectRefusal,
  getDeletedFileUrls,
  getDocument,
  waitUntil,
} from '../../support/index.js';

let member;

beforeAll(async () => {
  member = await createMember({ tier: 'pro' });
});

function getSubmission(challenge, owner = member) {
  return getDocument(`submissions/${getSubmissionId(challenge.id, owner.uid)}`);
}

test('a submission stores its images and note, and waits in the queue', async () => {
  const challenge = await createChallenge();
  const image = buildImage();

  await submitChallenge(member, challenge.id, { images: [image], note: 'An open fan' });

  expect(await getSubmission(challenge)).toMatchObject({
    userId: member.uid,
    imageUrls: [image.url],
    note: 'An open fan',
    state: 'submitted',
    reviewerId: null,
  });
});

test('submitting and then editing awards the XP of the challenge once', async () => {
  const newMember = await createMember({ tier: 'pro', xp: 0 });
  const challenge = await createChallenge({ xp: 70 });

  await submitChallenge(newMember, challenge.id);
  await submitChallenge(newMember, challenge.id, { note: 'Second thoughts' });

  expect(await getDocument(`users/${newMember.uid}`)).toMatchObject({ xp: 70, counters: { challenges: 1 } });
});

test('a challenge without xp awards 50', async () => {
  const newMember = await createMember({ tier: 'pro', xp: 0 });
  const challenge = await createChallenge({ xp: null });

  await submitChallenge(newMember, challenge.id);

  expect(await getDocument(`users/${newMember.uid}`)).toMatchObject({ xp: 50 });
});

test('an edit replaces the work and keeps its position in the queue', async () => {
  const challenge = await createChallenge();
  await submitChallenge(member, challenge.id);
  const { submittedAt } = await getSubmission(challenge);

  await submitChallenge(member, challenge.id, { note: 'Second thoughts' });

  expect(await getSubmission(challenge)).toMatchObject({ note: 'Second thoughts', submittedAt });
});

test('an edit deletes only the files of the images that it drops', async () => {
  const challenge = await createChallenge();
  const [keptImage, droppedImage] = [buildImage(), buildImage()];
  await submitChallenge(member, challenge.id, { images: [keptImage, droppedImage] });

  await submitChallenge(member, challenge.id, { images: [keptImage] });

  await waitUntil(() => getDeletedFileUrls().includes(droppedImage.url));
  expect(getDeletedFileUrls()).not.toContain(keptImage.url);
});

test('a free member can enter a free challenge', async () => {
  const freeMember = await createMember();
  const challenge = await createChallenge();

  await submitChallenge(freeMember, challenge.id);

  expect(await getSubmission(challenge, freeMember)).toMatchObject({ state: 'submitted' });
});

test('a free member cannot enter a Pro challenge', async () => {
  const challenge = await createChallenge({ proOnly: true });

  await expectRefusal(submitChallenge(await createMember(), challenge.id), 'proRequired');
});

test('a challenge takes no submission before it opens', async () => {
  const challenge = await createChallenge({ opensAt: new Date(Date.now() + DAY_MS) });

  await expectRefusal(submitChallenge(member, challenge.id), 'challengeNotOpen');
});

test('a challenge takes no submission after it closes', async () => {
  const challenge = await createChallenge();
  await closeChallenge(challenge.id);

  await expectRefusal(submitChallenge(member, challenge.id), 'challengeClosed');
});

test('a submission cannot be edited after the deadline', async () => {
  const challenge = await createChallenge();
  await createSubmission({ userId: member.uid, challengeId: challenge.id });
  await closeChallenge(challenge.id);

  await expectRefusal(submitChallenge(member, challenge.id), 'challengeClosed');
});

test('a submission cannot be edited once it is in review', async () => {
  const { challengeId } = await createSubmission({ userId: member.uid, ...buildClaim({ uid: 'mentor' }) });

  await expectRefusal(submitChallenge(member, challengeId), 'submissionLocked');
});

test('the retry of a stored request succeeds after the deadline', async () => {
  const challenge = await createChallenge();
  await submitChallenge(member, challenge.id, { requestId: 'first-request' });
  await closeChallenge(challenge.id);

  await expect(submitChallenge(member, challenge.id, { requestId: 'first-request' })).resolves.toBeNull();
});

test.each([
  ['no images', { images: [] }],
  ['seven images', { images: Array.from({ length: 7 }, () => buildImage()) }],
  ['a note of 2,001 characters', { note: 'ن'.repeat(2001) }],
])('a submission with %s is invalid', async (_description, input) => {
  await expectRefusal(submitChallenge(member, 'any-challenge', input), 'invalidInput');
});

test("a submission cannot use another member's images", async () => {
  const images = [buildImage({ url: 'https://media.mashq.test/other/logo.jpg' })];

  await expectRefusal(submitChallenge(member, 'any-challenge', { images }), 'foreignMedia');
});
