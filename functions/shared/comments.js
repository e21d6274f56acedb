import { COMMENT_MAX_LENGTH } from './limits.js';
import { isBlank } from './text.js';

export const COMMENT_KINDS = ['critique', 'reply'];

/** The most pins on one version, so that one query loads them all. */
export const VERSION_PIN_MAX_COUNT = 50;

/** An author's notes on their own work are not the critique that they are waiting for. */
export function isCritiqueOfAnother(comment) {
  return comment.kind === 'critique' && !comment.isByAuthor;
}

export function isValidCommentBody(body) {
  return !isBlank(body) && body.trim().length <= COMMENT_MAX_LENGTH;
}
