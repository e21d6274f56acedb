import { HOUR_MS } from '../../../functions/shared/time.js';

const LAST_CHALLENGE = ['Challenge', { challengeId: 'bookshop-logo' }];
const CURRENT_CHALLENGE = ['Challenge', { challengeId: 'oud-poster' }];
const TEXTS = {
  ar: {
    note: 'قصدت أن يُقرأ الاسم أولًا، ثم الموعد.',
    pin: 'التاريخ أصغر من أن يُقرأ من الحافلة.',
    review: 'الدائرة تجذب العين من بعيد، والاسم يُقرأ فورًا.',
  },
  en: {
    note: 'The name should read first, then the date.',
    pin: 'The date is too small to read from a bus.',
    review: 'The circle pulls the eye from afar, and the name reads at once.',
  },
};

function getReviewRoute(submissionId) {
  return ['SubmissionReview', { submissionId, position: 1, total: 4 }];
}

async function fillSubmission({ t, locale, pressElement, pickImages, fillField, findElement }) {
  await pressElement(t('challenges.submit'));
  await pickImages(t('images.add'), ['oud-poster.jpg', 'tile-pattern.jpg']);
  await findElement(t('images.remove', { position: 2 })).waitFor();
  await fillField(t('challenges.note'), TEXTS[locale].note);
}

async function openDiscardSheet(context) {
  await fillSubmission(context);
  await context.pressElement(context.t('challenges.discardDraft'));
}

async function queueSubmissionOffline(context) {
  await fillSubmission(context);
  await context.goOffline();
  await context.pressElement(context.t('challenges.send'));
}

async function submitAfterDeadline(context) {
  const { t, firestore, pressElement, findElement } = context;
  const reference = firestore.doc('challenges/oud-poster');
  const closesAt = (await reference.get()).get('closesAt');

  await fillSubmission(context);
  await reference.update({ closesAt: new Date(Date.now() - HOUR_MS) });
  await pressElement(t('challenges.send'));
  await findElement(t('challenges.discard')).waitFor();
  await context.waitUntilSettled();
  await reference.update({ closesAt });
}

async function fillReview({ t, locale, pressElement, fillField, page }) {
  await page.getByLabel(t('images.pinHint')).click({ position: { x: 230, y: 160 } });
  await fillField(t('review.pinNote', { number: 1 }), TEXTS[locale].pin);
  await pressElement(t('review.scoreOf', { score: 4, total: 5 }));
  await fillField(t('review.text'), TEXTS[locale].review);
}

export default [
  { name: 'brief', route: CURRENT_CHALLENGE },
  { name: 'brief-end', route: CURRENT_CHALLENGE, act: ({ scrollBy }) => scrollBy(2000) },
  { name: 'locked', member: 'free', route: CURRENT_CHALLENGE },
  { name: 'closed', member: 'newcomer', route: LAST_CHALLENGE },
  { name: 'submitted', member: 'layla', route: CURRENT_CHALLENGE },
  { name: 'in-review', member: 'noor', route: CURRENT_CHALLENGE },
  { name: 'reviewed', route: LAST_CHALLENGE },
  { name: 'reviewed-end', route: LAST_CHALLENGE, act: ({ scrollBy }) => scrollBy(560) },
  { name: 'reviewed-english', member: 'maya', route: LAST_CHALLENGE },
  { name: 'loading', route: CURRENT_CHALLENGE, state: 'loading' },
  { name: 'error', route: CURRENT_CHALLENGE, state: 'error' },
  { name: 'offline', route: CURRENT_CHALLENGE, state: 'offline' },
  { name: 'gone', route: ['Challenge', { challengeId: 'deleted' }] },

  { name: 'form', route: CURRENT_CHALLENGE, act: fillSubmission },
  {
    name: 'form-invalid',
    route: ['SubmitChallenge', CURRENT_CHALLENGE[1]],
    act: ({ t, pressElement }) => pressElement(t('challenges.send')),
  },
  {
    name: 'form-brief',
    route: ['SubmitChallenge', CURRENT_CHALLENGE[1]],
    act: ({ t, pressElement }) => pressElement(t('challenges.brief')),
  },
  { name: 'form-discard', route: CURRENT_CHALLENGE, act: openDiscardSheet },
  { name: 'form-locked', member: 'noor', route: ['SubmitChallenge', CURRENT_CHALLENGE[1]] },
  { name: 'unsent-offline', route: CURRENT_CHALLENGE, act: queueSubmissionOffline },
  { name: 'unsent-late', route: CURRENT_CHALLENGE, act: submitAfterDeadline },
  { name: 'past', route: 'PastChallenges' },
  { name: 'past-not-entered', member: 'newcomer', route: 'PastChallenges' },
  { name: 'past-loading', route: 'PastChallenges', state: 'loading' },
  { name: 'past-error', route: 'PastChallenges', state: 'error' },
  { name: 'past-offline', route: 'PastChallenges', state: 'offline' },

  { name: 'queue', member: 'mentor', route: 'ReviewQueue' },
  { name: 'queue-loading', member: 'mentor', route: 'ReviewQueue', state: 'loading' },
  { name: 'queue-error', member: 'mentor', route: 'ReviewQueue', state: 'error' },
  { name: 'queue-offline', member: 'mentor', route: 'ReviewQueue', state: 'offline' },
  {
    name: 'queue-posts',
    member: 'mentor',
    route: 'ReviewQueue',
    act: ({ t, pressElement }) => pressElement(t('review.needsCritique')),
  },
  { name: 'review-unclaimed', member: 'mentor', route: getReviewRoute('bookshop-logo_longName') },
  { name: 'review-loading', member: 'mentor', route: getReviewRoute('oud-poster_noor'), state: 'loading' },
  {
    name: 'review-error',
    member: 'mentor',
    route: getReviewRoute('oud-poster_noor'),
    state: 'error',
    act: ({ waitForErrorState }) => waitForErrorState(),
  },
  { name: 'review-offline', member: 'mentor', route: getReviewRoute('oud-poster_noor'), state: 'offline' },
  { name: 'review-gone', member: 'mentor', route: getReviewRoute('deleted') },
  { name: 'review-taken', member: 'mentorEn', route: getReviewRoute('oud-poster_noor') },
  { name: 'review-writing', member: 'mentor', route: getReviewRoute('oud-poster_noor'), act: fillReview },
  {
    name: 'review-invalid',
    member: 'mentor',
    route: getReviewRoute('oud-poster_noor'),
    act: ({ t, pressElement }) => pressElement(t('review.send')),
  },
  {
    name: 'queue-empty',
    member: 'mentor',
    route: 'ReviewQueue',
    prepare: ({ firestore }) => firestore.recursiveDelete(firestore.collection('submissions')),
  },
  {
    name: 'past-empty',
    route: 'PastChallenges',
    prepare: ({ firestore }) => firestore.doc('challenges/bookshop-logo').delete(),
  },
];
