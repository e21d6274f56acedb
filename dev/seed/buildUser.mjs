import { getLevel } from '../../functions/shared/level.js';
import { DAY_MS } from '../../functions/shared/time.js';

const PRO_DURATION_MS = 365 * DAY_MS;

/** Returns the `users` document of a registered member. `proUntil` may be a Date or milliseconds. */
export function buildUser({
  tier = 'free',
  xp = 0,
  proUntil = tier === 'pro' ? Date.now() + PRO_DURATION_MS : null,
  ...fields
}) {
  return {
    avatarUrl: null,
    locale: 'en',
    role: 'member',
    tier,
    proUntil: typeof proUntil === 'number' ? new Date(proUntil) : proUntil,
    status: 'active',
    xp,
    level: getLevel(xp),
    counters: {},
    badgeIds: [],
    streakWeeks: 0,
    practiceWeeks: [],
    hiddenUserIds: [],
    notificationSettings: {},
    mediaUrlPrefix: 'file://',
    termsAcceptedAt: new Date(),
    createdAt: new Date(),
    ...fields,
  };
}
