import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from './limits.js';
import { isBlank } from './text.js';
import { MINUTE_MS, SECOND_MS } from './time.js';

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;

const EMAIL_MAX_LENGTH = 254;
// Excludes the separators of an address list, so that one value can never name two recipients.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(?:\.[a-z\d-]+)+$/;

/** `email` is the result of normalizeEmail. */
export function isValidEmail(email) {
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email);
}

export function normalizeDisplayName(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** `displayName` is the result of normalizeDisplayName. */
export function isValidDisplayName(displayName) {
  const { length } = displayName;
  return length >= DISPLAY_NAME_MIN_LENGTH && length <= DISPLAY_NAME_MAX_LENGTH && !isBlank(displayName);
}
