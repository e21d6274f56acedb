import { MINUTE_MS } from './time.js';

export const REPORT_REASONS = ['spam', 'abuse', 'objectionable', 'other'];

export const MODERATION_ACTIONS = {
  dismiss: { removesContent: false, suspendsAuthor: false },
  remove: { removesContent: true, suspendsAuthor: false },
  suspend: { removesContent: false, suspendsAuthor: true },
  suspendAndRemove: { removesContent: true, suspendsAuthor: true },
};

/** Lists hide this many of the newest blocked, blocking and reported members each. Every block is enforced. */
export const HIDDEN_MEMBER_MAX_COUNT = 1000;

export const TERM_LIST_PATH = 'moderationSettings/termList';
export const TERM_MAX_LENGTH = 60;
export const TERM_MAX_COUNT = 500;

/** Account deletion needs a sign-in at most this old. */
export const RECENT_SIGN_IN_MAX_AGE_MS = 5 * MINUTE_MS;

/** Returns the id of the target's document in `users/{uid}/hiddenTargets`. */
export function getHiddenTargetId({ targetType, targetId }) {
  return `${targetType}_${targetId}`;
}

/** Returns the terms of the `termList` document, without what staff may have mistyped in the console. */
export function getListedTerms(termList) {
  const entries = Array.isArray(termList?.terms) ? termList.terms : [];
  return [...new Set(entries.filter((entry) => typeof entry === 'string'))];
}
