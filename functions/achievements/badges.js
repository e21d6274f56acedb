import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { setAlert } from '../alerts/setAlert.js';
import { pickFields } from '../core/definePreview.js';
import { getReference, toDocument } from '../core/documents.js';
import { BADGE_MAX_COUNT, getBadgeProgress } from '../shared/badgeRules.js';

export async function readBadges() {
  const { docs } = await getFirestore().collection('badges').limit(BADGE_MAX_COUNT).get();
  return docs.map(toDocument);
}

function meetsBadgeRule(badge, user, nowMs) {
  const progress = getBadgeProgress(badge, user, nowMs);
  return progress !== null && progress.value >= progress.threshold;
}

/** Grants, each with an alert, the `badges` that `user` has newly earned. Returns all of the user's badge ids. */
export function grantBadges(transaction, { user, badges, nowMs }) {
  const { badgeIds = [] } = user;
  const newBadges = badges.filter(
    (badge) => !badgeIds.includes(badge.id) && meetsBadgeRule(badge, user, nowMs),
  );

  for (const badge of newBadges) {
    const userBadgeId = `${user.id}_${badge.id}`;
    transaction.set(getReference('userBadges', userBadgeId), {
      userId: user.id,
      badgeId: badge.id,
      earnedAt: FieldValue.serverTimestamp(),
    });
    setAlert(transaction, {
      id: `badge_${userBadgeId}`,
      userId: user.id,
      type: 'badge',
      refId: badge.id,
      ...pickFields(badge, ['nameAr', 'nameEn']),
    });
  }
  return [...badgeIds, ...newBadges.map((badge) => badge.id)];
}
