import { screen } from '@testing-library/react-native';

import { createMember, getDocument, pressControl, pressText, waitForDocument } from '../../support/app';
import { buildClaim, claimSubmission, createQueuedSubmission } from '../../support/server/challenges';
import {
  addPinWithNote,
  fillReview,
  openQueuedSubmission,
  REVIEW_TEXT,
} from '../../support/screens/challenges';

let mentor;

beforeAll(async () => {
  mentor = await createMember({ role: 'mentor' });
});

test('opening a submission does not claim it', async () => {
  const submission = await createQueuedSubmission();

  const app = await openQueuedSubmission(mentor, submission);

  expect(screen.getByRole('button', { name: app.t('review.start') })).toBeEnabled();
  expect(await getDocument(submission.path)).toMatchObject({ state: 'submitted' });
});

test('a submission that another mentor claims cannot be started', async () => {
  const submission = await createQueuedSubmission();
  const app = await openQueuedSubmission(mentor, submission);

  await claimSubmission(await createMember({ role: 'mentor' }), submission.id);

  await screen.findByText(app.t('refusals.alreadyClaimed'));
  expect(screen.getByRole('button', { name: app.t('review.start') })).toBeDisabled();
});

test('an incomplete review shows what is missing', async () => {
  const app = await openQueuedSubmission(mentor, await createQueuedSubmission(buildClaim(mentor)));

  await pressControl(app.t('review.send'));

  expect(await screen.findByText(app.t('review.scoreRequired'))).toBeOnTheScreen();
  expect(screen.getByText(app.t('review.textErrors.required'))).toBeOnTheScreen();
});

test('a half-written review returns after a restart', async () => {
  const submission = await createQueuedSubmission(buildClaim(mentor));
  const app = await openQueuedSubmission(mentor, submission);
  await fillReview(app);
  await addPinWithNote(app, 'Too thin');

  await app.restartApp();
  app.navigateTo('ReviewQueue');
  await pressText(submission.authorName);

  expect(await screen.findByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too thin')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 out of 5');
});

test('a review that fails to send keeps its text', async () => {
  const app = await openQueuedSubmission(mentor, await createQueuedSubmission(buildClaim(mentor)));
  await fillReview(app);
  app.failCalls('completeSubmissionReview');

  await pressControl(app.t('review.send'));

  await screen.findByText(app.t('refusals.network'));
  expect(screen.getByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
});

test('Release returns the submission to the queue', async () => {
  const submission = await createQueuedSubmission(buildClaim(mentor));
  const app = await openQueuedSubmission(mentor, submission);

  await pressControl(app.t('review.release'));
  await pressControl(app.t('review.releaseConfirm'));

  await waitForDocument(submission.path, { state: 'submitted', reviewerId: null });
});
