import { toMillis } from './time.js';

/** Mentors and moderators are staff. Accepts a user or a profile. */
export function isStaff(user) {
  return user?.role === 'mentor' || user?.role === 'moderator';
}

export function hasPro(user, nowMs = Date.now()) {
  return isStaff(user) || (user.tier === 'pro' && toMillis(user.proUntil) > nowMs);
}

/** A missing item, or one whose `proOnly` is missing or mistyped, is gated. */
export function isGated(item) {
  return item?.proOnly !== false;
}

export function canAccess(user, item) {
  return !isGated(item) || hasPro(user);
}
