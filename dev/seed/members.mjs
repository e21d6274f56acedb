import { DAY_MS } from '../../functions/shared/time.js';
import { buildUser } from './buildUser.mjs';

const SEED_PASSWORD = 'mashq-dev';
const MEMBERSHIP_AGE_MS = 120 * DAY_MS;

// dev/README.md lists these logins. A member's key is also their uid.
const USER_FIELDS_BY_KEY = {
  free: { displayName: 'كريم عوض' },
  pro: { displayName: 'سارة منصور', tier: 'pro', xp: 620 },
  lapsed: { displayName: 'ريم الشامي', tier: 'pro', proUntil: Date.now() - 9 * DAY_MS, xp: 240 },
  mentor: { displayName: 'عمر الخطيب', role: 'mentor', xp: 12400 },
  mentorEn: { displayName: 'Dana Mitchell', role: 'mentor', xp: 8300, locale: 'en' },
  moderator: { displayName: 'هالة النجار', role: 'moderator', xp: 1700 },
  suspended: { displayName: 'فادي سلامة', status: 'suspended' },
  longName: { displayName: 'عبد الرحمن بن عبد العزيز الهاشمي القرطبي', tier: 'pro', xp: 980 },
  newcomer: { displayName: 'جود العلي', tier: 'pro' },
  layla: { displayName: 'ليلى حداد', tier: 'pro', xp: 710 },
  omar: { displayName: 'عمر الفاسي', tier: 'pro', xp: 1150 },
  noor: { displayName: 'نور الصباغ', tier: 'pro', xp: 330 },
  yousef: { displayName: 'يوسف ناصر', tier: 'pro', xp: 2650 },
  huda: { displayName: 'هدى بن سالم', tier: 'pro', xp: 1820 },
  adam: { displayName: 'Adam Farouk', tier: 'pro', xp: 460, locale: 'en' },
  maya: { displayName: 'Maya Khoury', tier: 'pro', xp: 1340, locale: 'en' },
};

export const MEMBERS = Object.fromEntries(
  Object.entries(USER_FIELDS_BY_KEY).map(([uid, { displayName, locale = 'ar' }]) => [
    uid,
    { uid, displayName, locale, email: `${uid.toLowerCase()}@mashq.test`, password: SEED_PASSWORD },
  ]),
);

export async function createMemberAccounts(auth) {
  await Promise.all(
    Object.values(MEMBERS).map(({ uid, email, password }) =>
      auth.createUser({ uid, email, password, emailVerified: true }),
    ),
  );
}

export async function createMemberDocuments(firestore) {
  const createdAt = new Date(Date.now() - MEMBERSHIP_AGE_MS);
  await Promise.all(
    Object.values(MEMBERS).map(({ uid, locale }) =>
      firestore.doc(`users/${uid}`).set(buildUser({ ...USER_FIELDS_BY_KEY[uid], locale, createdAt })),
    ),
  );
}

export async function setMediaUrlPrefixes(firestore, mediaUrlPrefix) {
  await Promise.all(
    Object.keys(MEMBERS).map((uid) => firestore.doc(`users/${uid}`).update({ mediaUrlPrefix })),
  );
}
