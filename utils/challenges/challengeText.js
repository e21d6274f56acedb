import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/time';

/** Returns "2 days left", in the largest unit of which `remainingMs` holds one. */
export function formatTimeLeft(t, remainingMs) {
  if (remainingMs >= DAY_MS) return t('challenges.daysLeft', { count: Math.floor(remainingMs / DAY_MS) });
  if (remainingMs >= HOUR_MS) return t('challenges.hoursLeft', { count: Math.floor(remainingMs / HOUR_MS) });
  return t('challenges.minutesLeft', { count: Math.ceil(remainingMs / MINUTE_MS) });
}

export function formatWaitingTime(t, waitingMs) {
  if (waitingMs >= DAY_MS) return t('review.waitingDays', { count: Math.floor(waitingMs / DAY_MS) });
  return t('review.waitingHours', { count: Math.max(Math.floor(waitingMs / HOUR_MS), 0) });
}
