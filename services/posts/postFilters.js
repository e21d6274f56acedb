// A filter names one list of posts and is part of its query key: `{}` (every post), `{ spaceIds }`,
// `{ authorId }`, NEEDS_CRITIQUE_FILTER or SAVED_FILTER.
export const ALL_POSTS_FILTER = {};
export const NEEDS_CRITIQUE_FILTER = { needsCritique: true };
export const SAVED_FILTER = { isSaved: true };

/** Returns `[field, operator, value]` for each condition of the Firestore query behind `filter`. */
export function getFilterConditions({ spaceIds, authorId, needsCritique }) {
  return [
    ['status', '==', 'visible'],
    spaceIds && ['spaceId', 'in', spaceIds],
    authorId && ['authorId', '==', authorId],
    needsCritique && ['kind', '==', 'work'],
    needsCritique && ['critiqueCount', '==', 0],
  ].filter(Boolean);
}

/** True when the query behind `filter` would return `post`. */
export function matchesFilter(post, filter) {
  return getFilterConditions(filter).every(([field, operator, value]) =>
    operator === 'in' ? value.includes(post[field]) : post[field] === value,
  );
}

/** A preview is locked for everyone, but its author and Pro members can open the post behind it. */
export function isLockedFor(member, post) {
  return Boolean(post.isLocked) && !member.isPro && post.authorId !== member.id;
}
