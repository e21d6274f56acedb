import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { adminFirestore, createMember, pressControl, renderApp } from '../../support/app';
import {
  claimSubmission,
  closeChallenge,
  createChallenge,
  createSubmission,
} from '../../support/server/challenges';
import { openChallenge, REVIEW_TEXT } from '../../support/screens/challenges';

let member;

beforeAll(async () => {
  member = await createMember();
});

test("the brief in the member's language overrides the default one", async () => {
  const challenge = await createChallenge({ brief: 'الموجز', briefEn: 'The English brief' });

  await openChallenge(member, challenge.id);

  expect(await screen.findByText('The English brief')).toBeOnTheScreen();
});

test('a Pro challenge leads a free member to the paywall', async () => {
  const app = await openChallenge(member, (await createChallenge({ proOnly: true })).id);

  await pressControl(app.t('challenges.enterWithPro'));

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Paywall'));
});

test('after the deadline, Submit is disabled', async () => {
  const challenge = await createChallenge();
  await closeChallenge(challenge.id);

  const app = await openChallenge(member, challenge.id);

  expect(await screen.findByRole('button', { name: app.t('challenges.submit') })).toBeDisabled();
});

test('Edit disappears when a mentor starts the review', async () => {
  const submission = await createSubmission({ userId: member.uid });
  const app = await openChallenge(member, submission.challengeId);
  await screen.findByRole('button', { name: app.t('challenges.edit') });

  await claimSubmission(await createMember({ role: 'mentor' }), submission.id);

  await screen.findByText(app.t('challenges.waitingHint'));
  expect(screen.queryByRole('button', { name: app.t('challenges.edit') })).toBeNull();
});

test('past challenges keep their results', async () => {
  const newMember = await createMember();
  const review = { state: 'reviewed', score: 3, review: REVIEW_TEXT, reviewedAt: new Date() };
  const { challengeId } = await createSubmission({ userId: newMember.uid, ...review });
  await adminFirestore.doc(`challenges/${challengeId}`).update({ closesAt: new Date() });
  const app = await renderApp({ member: newMember, route: ['PastChallenges'] });

  fireEvent.press(await screen.findByLabelText(app.t('review.scoreOf', { score: 3, total: 5 })));

  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
});
