import { getBadgeProgress } from '../../functions/shared/badgeRules.js';
import { addPractice } from '../../functions/shared/streak.js';
import { WEEK_MS } from '../../functions/shared/time.js';

// What each member did before the posts, lessons and entries that the other seeds create.
const HISTORY_BY_MEMBER = {
  pro: { weeksAgo: [5, 3, 2, 1, 0], counters: { lessons: 7, courseItems: 3, challenges: 3, critiques: 6 } },
  lapsed: { weeksAgo: [5, 4, 3], counters: { lessons: 6, challenges: 2 } },
  longName: { weeksAgo: [2, 1], counters: { lessons: 14, challenges: 6, topReviews: 2 } },
  mentor: { weeksAgo: [], counters: { lessons: 24, critiques: 180, helpfulCritiques: 64 } },
  mentorEn: { weeksAgo: [], counters: { lessons: 24, critiques: 95, helpfulCritiques: 31 } },
  layla: { weeksAgo: [6, 4, 2, 1, 0], counters: { lessons: 11, challenges: 4, topReviews: 2 } },
  yousef: {
    weeksAgo: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0],
    counters: { lessons: 22, courseItems: 9, challenges: 11, topReviews: 6, critiques: 27 },
  },
  omar: { weeksAgo: [4, 3, 1], counters: { lessons: 15, challenges: 4, critiques: 12 } },
  noor: { weeksAgo: [1, 0], counters: { lessons: 5, challenges: 2 } },
  adam: { weeksAgo: [2, 1, 0], counters: { lessons: 8, challenges: 3 } },
  huda: { weeksAgo: [1, 0], counters: { lessons: 18, challenges: 7, helpfulCritiques: 5 } },
  maya: { weeksAgo: [3, 2, 1], counters: { lessons: 12, courseItems: 6, challenges: 5 } },
};
const AVATAR_BY_MEMBER = { yousef: 'letter-study.jpg', huda: 'tile-pattern.jpg', maya: 'colour-wheel.jpg' };

function getHistoryFields(user, { weeksAgo, counters }, nowMs) {
  const streakFields = weeksAgo.reduce(
    (streak, weekCount) => addPractice(streak, nowMs - weekCount * WEEK_MS),
    {},
  );
  return { ...streakFields, counters: { ...user.counters, ...counters } };
}

function findNewBadgeIds(user, badgeSnapshots, nowMs) {
  return badgeSnapshots
    .filter((snapshot) => {
      const { value, threshold } = getBadgeProgress(snapshot.data(), user, nowMs);
      return value >= threshold && !user.badgeIds.includes(snapshot.id);
    })
    .map((snapshot) => snapshot.id);
}

export default async function seedAccounts({ firestore, nowMs, members, getImage }) {
  const { docs: badgeSnapshots } = await firestore.collection('badges').orderBy('sortOrder').get();
  const batch = firestore.batch();

  for (const [memberKey, history] of Object.entries(HISTORY_BY_MEMBER)) {
    const userId = members[memberKey].uid;
    const reference = firestore.doc(`users/${userId}`);
    const user = (await reference.get()).data();
    const historyFields = getHistoryFields(user, history, nowMs);
    const newBadgeIds = findNewBadgeIds({ ...user, ...historyFields }, badgeSnapshots, nowMs);
    const avatarUrl = AVATAR_BY_MEMBER[memberKey] ? getImage(AVATAR_BY_MEMBER[memberKey]).thumbUrl : null;

    batch.update(reference, { ...historyFields, avatarUrl, badgeIds: [...newBadgeIds, ...user.badgeIds] });
    newBadgeIds.forEach((badgeId, index) => {
      const earnedAt = new Date(nowMs - (newBadgeIds.length - index) * WEEK_MS);
      batch.set(firestore.doc(`userBadges/${userId}_${badgeId}`), { userId, badgeId, earnedAt });
    });
  }
  await batch.commit();
}
