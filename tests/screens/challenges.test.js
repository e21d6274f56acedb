import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSubmissionId } from '../../functions/shared/challenges';
import {
  adminFirestore,
  createMember,
  createPost,
  fillField,
  getDocument,
  pressControl,
  pressText,
  queuePickedImages,
  renderApp,
  waitForDocument,
} from '../support/app';
import {
  buildClaim,
  claimSubmission,
  closeChallenge,
  createChallenge,
  createSubmission,
  getQueueFrontDate,
} from '../support/challenges';

const NOTE = 'I wanted the pages to read as an open fan.';
const REVIEW = 'The pages read at once.';

function openChallenge(member, challengeId) {
  return renderApp({ member, route: ['Challenge', { challengeId }] });
}

async function fillSubmission(app) {
  await pressControl(app.t('challenges.submit'));
  queuePickedImages(2);
  await pressControl(app.t('images.add'));
  await screen.findByRole('button', { name: app.t('images.remove', { position: 2 }) });
  await screen.findByRole('button', { name: app.t('challenges.send'), disabled: false });
  await fillField(app.t('challenges.note'), NOTE);
}

async function fillReview(app) {
  await pressControl(app.t('review.scoreOf', { score: 4, total: 5 }), 'radio');
  await fillField(app.t('review.text'), REVIEW);
}

async function pinNote(app, text) {
  await pressControl(app.t('images.pinHint'));
  await fillField(app.t('review.pinNote', { number: 1 }), text);
}

test("a submission goes from a member through a mentor's review to the alert and the XP", async () => {
  const member = await createMember({ tier: 'pro', xp: 0 });
  const mentor = await createMember({ role: 'mentor' });
  const challenge = await createChallenge({ proOnly: true, xp: 50 });
  const submissionPath = `submissions/${getSubmissionId(challenge.id, member.uid)}`;

  let app = await renderApp({ member });
  await pressText(challenge.titleEn);
  await fillSubmission(app);
  await pressControl(app.t('challenges.send'));
  await waitForDocument(`users/${member.uid}`, { xp: 50 });
  await adminFirestore.doc(submissionPath).update({ submittedAt: getQueueFrontDate() });

  app = await renderApp({ member: mentor, route: ['ReviewQueue'] });
  await pressText(member.displayName);
  await pressControl(app.t('review.start'));
  await fillReview(app);
  await pinNote(app, 'This page is too thin.');
  await pressControl(app.t('review.send'));
  await screen.findByText(app.t('review.sent'));

  app = await renderApp({ member, route: ['Alerts'] });
  await pressText(app.t('alerts.sentences.review', { score: 4, total: 5 }));
  expect(await screen.findByText(REVIEW)).toBeOnTheScreen();
  expect(screen.getByText('This page is too thin.')).toBeOnTheScreen();
  expect(screen.getByText(app.t('challenges.bonusXp', { count: 25 }))).toBeOnTheScreen();
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ xp: 75 });
});

describe('a challenge', () => {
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

  test('a submission without images is not sent', async () => {
    const app = await openChallenge(member, (await createChallenge()).id);
    await pressControl(app.t('challenges.submit'));

    await pressControl(app.t('challenges.send'));

    expect(await screen.findByText(app.t('challenges.imagesRequired'))).toBeOnTheScreen();
  });

  test('a half-written submission returns after a restart', async () => {
    const challenge = await createChallenge();
    const app = await openChallenge(member, challenge.id);
    await fillSubmission(app);

    await app.restartApp();
    app.navigateTo('SubmitChallenge', { challengeId: challenge.id });

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: app.t('images.remove', { position: 2 }) })).toBeOnTheScreen();
  });

  test('a draft can still be read after the deadline', async () => {
    const challenge = await createChallenge();
    const app = await openChallenge(member, challenge.id);
    await fillSubmission(app);
    await closeChallenge(challenge.id);

    await app.restartApp();
    app.navigateTo('Challenge', { challengeId: challenge.id });
    await pressControl(app.t('challenges.viewDraft'));

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('an edit changes the note and keeps the images', async () => {
    const submission = await createSubmission({ userId: member.uid });
    const app = await openChallenge(member, submission.challengeId);

    await pressControl(app.t('challenges.edit'));
    fireEvent.changeText(await screen.findByDisplayValue(submission.note), NOTE);
    await pressControl(app.t('challenges.saveChanges'));

    await waitForDocument(`submissions/${submission.id}`, { note: NOTE, imageUrls: submission.imageUrls });
  });

  test('Edit disappears when a mentor starts the review', async () => {
    const submission = await createSubmission({ userId: member.uid });
    const app = await openChallenge(member, submission.challengeId);
    await screen.findByRole('button', { name: app.t('challenges.edit') });

    await claimSubmission(await createMember({ role: 'mentor' }), submission.id);

    await screen.findByText(app.t('challenges.waitingHint'));
    expect(screen.queryByRole('button', { name: app.t('challenges.edit') })).toBeNull();
  });

  async function queueSubmissionOffline() {
    const challenge = await createChallenge();
    const app = await openChallenge(member, challenge.id);
    await fillSubmission(app);
    await app.goOffline();
    await pressControl(app.t('challenges.send'));
    await screen.findByText(app.t('challenges.waitingForConnection'));
    return { app, challenge };
  }

  test('a submission queued offline that misses the deadline says so and keeps the work', async () => {
    const { app, challenge } = await queueSubmissionOffline();

    await closeChallenge(challenge.id);
    await app.goOnline();

    expect(await screen.findByText(app.t('refusals.challengeClosed'), { exact: false })).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: app.t('images.open', { position: 1, total: 2 }) }),
    ).toBeOnTheScreen();
  });

  test('a submission queued offline can be edited before it is sent', async () => {
    const { app, challenge } = await queueSubmissionOffline();

    await pressControl(app.t('common.edit'));
    fireEvent.changeText(await screen.findByDisplayValue(NOTE), 'Second thoughts');
    await pressControl(app.t('challenges.send'));
    await app.goOnline();

    await waitForDocument(`submissions/${getSubmissionId(challenge.id, member.uid)}`, {
      note: 'Second thoughts',
    });
  });

  test('past challenges keep their results', async () => {
    const newMember = await createMember();
    const review = { state: 'reviewed', score: 3, review: REVIEW, reviewedAt: new Date() };
    const { challengeId } = await createSubmission({ userId: newMember.uid, ...review });
    await adminFirestore.doc(`challenges/${challengeId}`).update({ closesAt: new Date() });
    const app = await renderApp({ member: newMember, route: ['PastChallenges'] });

    fireEvent.press(await screen.findByLabelText(app.t('review.scoreOf', { score: 3, total: 5 })));

    expect(await screen.findByText(REVIEW)).toBeOnTheScreen();
  });
});

describe('the review queue', () => {
  let mentor;

  beforeAll(async () => {
    mentor = await createMember({ role: 'mentor' });
  });

  async function createQueuedSubmission(fields) {
    const author = await createMember();
    const submission = await createSubmission({
      userId: author.uid,
      submittedAt: getQueueFrontDate(),
      ...fields,
    });
    return { ...submission, authorName: author.displayName, path: `submissions/${submission.id}` };
  }

  async function openSubmission(submission) {
    const app = await renderApp({ member: mentor, route: ['ReviewQueue'] });
    await pressText(submission.authorName);
    await screen.findByText(submission.note);
    return app;
  }

  test("it lists the oldest submission first, and never the mentor's own", async () => {
    const newerSubmission = await createQueuedSubmission();
    const olderSubmission = await createQueuedSubmission({
      submittedAt: new Date(newerSubmission.submittedAt.getTime() - 1),
    });
    await createSubmission({ userId: mentor.uid, submittedAt: getQueueFrontDate() });

    await renderApp({ member: mentor, route: ['ReviewQueue'] });

    const names = [olderSubmission.authorName, newerSubmission.authorName, mentor.displayName];
    const nameElements = await screen.findAllByText(new RegExp(names.join('|')));
    expect(nameElements.map((element) => element.props.children)).toEqual([
      expect.stringContaining(olderSubmission.authorName),
      expect.stringContaining(newerSubmission.authorName),
    ]);
  });

  test('it also lists work that needs critique', async () => {
    const post = await createPost({ authorId: 'author', createdAt: getQueueFrontDate() });
    const app = await renderApp({ member: mentor, route: ['ReviewQueue'] });

    await pressControl(app.t('review.needsCritique'), 'tab');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
    await adminFirestore.doc(`posts/${post.id}`).delete();
  });

  test('looking at a submission does not claim it', async () => {
    const submission = await createQueuedSubmission();

    const app = await openSubmission(submission);

    expect(screen.getByRole('button', { name: app.t('review.start') })).toBeEnabled();
    expect(await getDocument(submission.path)).toMatchObject({ state: 'submitted' });
  });

  test('a submission that another mentor claims cannot be started', async () => {
    const submission = await createQueuedSubmission();
    const app = await openSubmission(submission);

    await claimSubmission(await createMember({ role: 'mentor' }), submission.id);

    await screen.findByText(app.t('refusals.alreadyClaimed'));
    expect(screen.getByRole('button', { name: app.t('review.start') })).toBeDisabled();
  });

  test('an incomplete review shows what is missing', async () => {
    const app = await openSubmission(await createQueuedSubmission(buildClaim(mentor)));

    await pressControl(app.t('review.send'));

    expect(await screen.findByText(app.t('review.scoreRequired'))).toBeOnTheScreen();
    expect(screen.getByText(app.t('review.textErrors.required'))).toBeOnTheScreen();
  });

  test('a half-written review returns after a restart', async () => {
    const submission = await createQueuedSubmission(buildClaim(mentor));
    const app = await openSubmission(submission);
    await fillReview(app);
    await pinNote(app, 'Too thin');

    await app.restartApp();
    app.navigateTo('ReviewQueue');
    await pressText(submission.authorName);

    expect(await screen.findByDisplayValue(REVIEW)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Too thin')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 out of 5');
  });

  test('a review that fails to send keeps its text', async () => {
    const app = await openSubmission(await createQueuedSubmission(buildClaim(mentor)));
    await fillReview(app);
    app.failCalls('completeSubmissionReview');

    await pressControl(app.t('review.send'));

    await screen.findByText(app.t('refusals.network'));
    expect(screen.getByDisplayValue(REVIEW)).toBeOnTheScreen();
  });

  test('Release returns the submission to the queue', async () => {
    const submission = await createQueuedSubmission(buildClaim(mentor));
    const app = await openSubmission(submission);

    await pressControl(app.t('review.release'));
    await pressControl(app.t('review.releaseConfirm'));

    await waitForDocument(submission.path, { state: 'submitted', reviewerId: null });
  });
});
