import { getLevel } from '../../functions/shared/level.js';
import { getSearchTokens } from '../../functions/shared/searchTokens.js';
import { DAY_MS } from '../../functions/shared/time.js';

const PRO_DURATION_MS = 365 * DAY_MS;

/** Returns the `users` and `profiles` documents of a registered member. `fields` override the user's. */
export function buildMemberDocuments({ displayName, tier = 'free', xp = 0, proUntil, ...fields }) {
  const defaultProUntil = tier === 'pro' ? Date.now() + PRO_DURATION_MS : null;
  const proUntilValue = proUntil === undefined ? defaultProUntil : proUntil;
  const user = {
    displayName,
    avatarUrl: null,
    role: 'member',
    tier,
    proUntil: typeof proUntilValue === 'number' ? new Date(proUntilValue) : proUntilValue,
    locale: 'en',
    xp,
    level: getLevel(xp),
    status: 'active',
    createdAt: new Date(),
    termsAcceptedAt: new Date(),
    mediaUrlPrefix: 'file://',
    hiddenUserIds: [],
    notificationSettings: {},
    counters: {},
    ...fields,
  };
  const { avatarUrl, role, level, status } = user;
  const searchTokens = getSearchTokens(displayName);
  return { user, profile: { displayName, avatarUrl, role, level, xp, status, searchTokens } };
}
