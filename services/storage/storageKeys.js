// The version covers the format of every stored value. Raising it needs a migration.
const KEY_PREFIX = 'mashq:v1:';

export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;
export const LAST_MEMBER_KEY = `${KEY_PREFIX}lastMember`;
export const RELOADED_DIRECTION_KEY = `${KEY_PREFIX}reloadedDirection`;
export const PENDING_LINK_KEY = `${KEY_PREFIX}pendingLink`;

/** Matches the cached results of every account. */
export const QUERY_KEY_PATTERN = new RegExp(`^${KEY_PREFIX}[^:]+:query:`);

export function getAccountKeyPrefix(uid, areaName) {
  return `${KEY_PREFIX}${uid}:${areaName}:`;
}
