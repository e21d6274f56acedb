import { parseBadgeRule } from '../../functions/shared/badgeRules';

function getSortOrder(badge) {
  return Number.isFinite(badge.sortOrder) ? badge.sortOrder : Number.MAX_SAFE_INTEGER;
}

/**
 * Splits `badges` into those in `badgeIds`, in the order of earning, and the rest, in the staff's order.
 * Nobody can earn a badge whose rule is mistyped, so `remainingBadges` leaves it out.
 */
export function groupBadges(badges, badgeIds = []) {
  return {
    earnedBadges: badgeIds.flatMap((id) => badges.filter((badge) => badge.id === id)),
    remainingBadges: badges
      .filter((badge) => !badgeIds.includes(badge.id) && parseBadgeRule(badge.rule))
      .sort((first, second) => getSortOrder(first) - getSortOrder(second)),
  };
}

/** Returns up to `slotCount` badges: the latest earned ones, then the next to earn, which keep one slot. */
export function selectFeaturedBadges({ earnedBadges, remainingBadges }, slotCount) {
  const earnedSlotCount = remainingBadges.length > 0 ? slotCount - 1 : slotCount;
  return [...earnedBadges.slice(-earnedSlotCount), ...remainingBadges].slice(0, slotCount);
}
