import { definePreview, pickFields } from '../core/definePreview.js';
import { getSearchTokens } from '../shared/searchTokens.js';

const PUBLIC_FIELD_NAMES = [
  'displayName',
  'avatarUrl',
  'role',
  'level',
  'xp',
  'status',
  'createdAt',
  'badgeIds',
  'streakWeeks',
  'practiceWeeks',
];

/** Returns what other members may read about `user`. A deleted account has no profile. */
export function buildProfile(user) {
  if (user.status === 'deleted') return null;
  return { ...pickFields(user, PUBLIC_FIELD_NAMES), searchTokens: getSearchTokens(user.displayName) };
}

export const profilePreview = definePreview({
  sourceCollection: 'users',
  previewCollection: 'profiles',
  buildPreview: buildProfile,
});
