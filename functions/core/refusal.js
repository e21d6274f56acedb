import { HttpsError } from 'firebase-functions/v2/https';

const CODE_BY_REASON = {
  unauthenticated: 'unauthenticated',
  sessionRevoked: 'unauthenticated',
  notRegistered: 'permission-denied',
  suspended: 'permission-denied',
  accountDeleted: 'permission-denied',
  proRequired: 'permission-denied',
  forbidden: 'permission-denied',
  blocked: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  rateLimited: 'resource-exhausted',
};

/** The app shows `refusals.<reason>` from its catalogue; `message` is for developers. */
export function createRefusal(reason, message, details = {}) {
  return new HttpsError(CODE_BY_REASON[reason] ?? 'failed-precondition', message, { ...details, reason });
}
