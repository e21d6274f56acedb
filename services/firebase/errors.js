const NETWORK_ERROR_CODES = new Set([
  'unavailable',
  'deadline-exceeded',
  // A callable reports a lost connection with the same code as a server crash.
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
]);
// A callable is sent without a token when the token refresh fails, so `unauthenticated` can pass.
const TRANSIENT_REASONS = new Set(['network', 'unknown', 'unauthenticated']);

/** Creates an error in the shape of a callable's refusal. The app shows `refusals.<reason>`. */
export function createRefusal(reason, message) {
  return Object.assign(new Error(message), { details: { reason } });
}

export function getErrorReason(error) {
  if (error?.details?.reason) return error.details.reason;
  if (error?.code === 'permission-denied') return 'forbidden';
  if (NETWORK_ERROR_CODES.has(error?.code) || error?.name === 'TimeoutError') return 'network';
  return 'unknown';
}

/** True when repeating the request would give the same answer. */
export function isRefusal(error) {
  return !TRANSIENT_REASONS.has(getErrorReason(error));
}
