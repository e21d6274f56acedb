import { screen } from '@testing-library/react-native';

import { fillField, pressControl, pressText, queuePickedImages, renderApp } from '../app';

export const SUBMISSION_NOTE = 'I wanted the pages to read as an open fan.';
export const REVIEW_TEXT = 'The pages read at once.';

export function openChallenge(member, challengeId) {
  return renderApp({ member, route: ['Challenge', { challengeId }] });
}

export async function fillSubmission(app) {
  await pressControl(app.t('challenges.submit'));
  queuePickedImages(2);
  await pressControl(app.t('images.add'));
  await screen.findByRole('button', { name: app.t('images.remove', { position: 2 }) });
  await screen.findByRole('button', { name: app.t('challenges.send'), disabled: false });
  await fillField(app.t('challenges.note'), SUBMISSION_NOTE);
}

export async function fillReview(app) {
  await pressControl(app.t('review.scoreOf', { score: 4, total: 5 }), 'radio');
  await fillField(app.t('review.text'), REVIEW_TEXT);
}

export async function addPinWithNote(app, text) {
  await pressControl(app.t('images.pinHint'));
  await fillField(app.t('review.pinNote', { number: 1 }), text);
}

/** `submission` is the result of createQueuedSubmission. */
export async function openQueuedSubmission(mentor, submission) {
  const app = await renderApp({ member: mentor, route: ['ReviewQueue'] });
  await pressText(submission.authorName);
  await screen.findByText(submission.note);
  return app;
}
