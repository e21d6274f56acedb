import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Without a connection, Firestore writes and Auth calls neither resolve nor reject by themselves. */
export function applyRequestTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return pTimeout(promise, { milliseconds: timeoutMs });
}
