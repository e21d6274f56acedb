import { UNCLAIMED_FIELDS } from '../../functions/challenges/claims.js';
import { CLAIM_DURATION_MS, getSubmissionId, TOP_REVIEW_XP } from '../../functions/shared/challenges.js';
import { toImageFields } from '../../functions/shared/images.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const LAST_CHALLENGE_ID = 'bookshop-logo';
const CURRENT_CHALLENGE_ID = 'oud-poster';

// `pro` has not entered the current challenge, so the whole flow can be tried from that account.
const SUBMISSIONS = [
  {
    member: 'pro',
    challengeId: LAST_CHALLENGE_ID,
    ageHours: 130,
    images: ['bookshop-logo.jpg'],
    note: 'أردت أن تبدو الصفحات كمروحة مفتوحة.',
    reviewer: 'mentor',
    score: 4,
    review: 'فكرة الصفحات واضحة وتعلق في الذاكرة. يبقى اختبار الشعار بلون واحد وبحجم الختم قبل اعتماده.',
    pins: [
      { imageIndex: 0, x: 0.6, y: 0.25, text: 'الصفحة الخضراء تختفي عند التصغير. إما أن تكبر أو تُحذف.' },
      { imageIndex: 0, x: 0.38, y: 0.8, text: 'عين القاف ضيقة، وسيملؤها حبر الختم.' },
    ],
  },
  {
    member: 'maya',
    challengeId: LAST_CHALLENGE_ID,
    ageHours: 150,
    images: ['bookshop-logo.jpg'],
    note: 'I wanted the pages to read as an open fan.',
    reviewer: 'mentorEn',
    score: 4,
    review: 'The pages read at once and stay with you. Test it in one colour and at 16 px before you commit.',
    pins: [{ imageIndex: 0, x: 0.6, y: 0.25, text: 'The green page disappears at stamp size.' }],
  },
  {
    member: 'longName',
    challengeId: LAST_CHALLENGE_ID,
    ageHours: 125,
    images: ['letter-study.jpg', 'bookshop-logo.jpg', 'type-specimen.jpg'],
    note: 'بدأت من دراسة الحرف ثم اختزلته. هل ما زال الاسم يُقرأ من أول نظرة على اللافتة؟',
  },
  {
    member: 'layla',
    challengeId: CURRENT_CHALLENGE_ID,
    ageHours: 50,
    images: ['oud-poster.jpg', 'oud-poster-draft.jpg'],
    note: 'قصدت أن يُقرأ الاسم أولًا، ثم الموعد، ثم المكان.',
  },
  {
    member: 'adam',
    challengeId: CURRENT_CHALLENGE_ID,
    ageHours: 20,
    images: ['oud-poster-draft.jpg'],
    note: 'The strings should lead the eye down to the date.',
  },
  {
    member: 'noor',
    challengeId: CURRENT_CHALLENGE_ID,
    ageHours: 52,
    images: ['oud-poster.jpg'],
    note: 'جعلت جسم العود دائرة واحدة لتُرى من بعيد.',
    reviewer: 'mentor',
  },
];

function buildReviewFields({ score, review, pins }, reviewerId, nowMs) {
  if (!reviewerId) return UNCLAIMED_FIELDS;
  if (!score) return { state: 'in_review', reviewerId, claimExpiresAt: new Date(nowMs + CLAIM_DURATION_MS) };

  return {
    state: 'reviewed',
    reviewerId,
    claimExpiresAt: null,
    score,
    review,
    pins,
    bonusXp: TOP_REVIEW_XP,
    reviewedAt: new Date(nowMs - 72 * HOUR_MS),
  };
}

export default async function seedChallenges({ firestore, nowMs, members, getImage }) {
  const batch = firestore.batch();

  for (const { member, challengeId, ageHours, images, note, reviewer, ...review } of SUBMISSIONS) {
    const userId = members[member].uid;
    batch.set(firestore.collection('submissions').doc(getSubmissionId(challengeId, userId)), {
      challengeId,
      userId,
      ...toImageFields(images.map((fileName) => getImage(fileName))),
      note,
      submittedAt: new Date(nowMs - ageHours * HOUR_MS),
      ...buildReviewFields(review, members[reviewer]?.uid, nowMs),
    });
  }
  await batch.commit();
}
