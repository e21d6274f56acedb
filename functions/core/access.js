import { canAccess, hasPro, isStaff } from '../shared/entitlement.js';
import { getReference, readDocument } from './documents.js';
import { createRefusal } from './refusal.js';

function assertActive(user) {
  if (user.status === 'active') return;
  const reason = user.status === 'suspended' ? 'suspended' : 'accountDeleted';
  throw createRefusal(reason, `users/${user.id} has status ${user.status}`);
}

function assertAccessLevel(user, access) {
  if (access === 'pro' && !hasPro(user)) {
    throw createRefusal('proRequired', `users/${user.id} has no active Pro subscription`);
  }
  if ((access === 'mentor' && !isStaff(user)) || (access === 'moderator' && user.role !== 'moderator')) {
    throw createRefusal('forbidden', `role must be ${access}, received ${user.role}`);
  }
}

/**
 * Returns the caller's `users` document once the caller passes `access`:
 *
 * - `public`: anyone; returns null.
 * - `signedIn`: any account, whatever its status; returns null before registration.
 * - `member`: an active member. `pro`, `mentor` and `moderator` add the entitlement or the role.
 */
export async function authorizeCaller(auth, access) {
  if (access === 'public') return null;
  if (!auth) throw createRefusal('unauthenticated', 'the request has no valid ID token');

  // An ID token outlives a suspension or a revocation by up to an hour, so the document decides.
  const user = await readDocument(getReference('users', auth.uid));
  if (auth.token.auth_time < (user?.tokensValidAfterSec ?? 0)) {
    throw createRefusal('sessionRevoked', `auth_time ${auth.token.auth_time} precedes tokensValidAfterSec`);
  }
  if (access === 'signedIn') return user;

  if (!user) throw createRefusal('notRegistered', `users/${auth.uid} does not exist`);
  assertActive(user);
  assertAccessLevel(user, access);
  return user;
}

/** `item` is the document that carries `proOnly`: a space, course, lesson, challenge or session. */
export function assertCanAccess(caller, item) {
  if (!canAccess(caller, item)) {
    throw createRefusal('proRequired', `item ${item?.id} is gated and users/${caller.id} has no Pro`);
  }
}

// A query, fragment, dot segment or escaped file name would be a second URL for a file, or lead out of the
// prefix. Deletion and the evidence of reports compare URLs exactly.
const URL_ALIAS_PATTERN = /[?#\\\s]|\/(\.|%2e)+(\/|$)|%[^/]*$/i;

export function assertOwnMediaUrls(caller, urls) {
  const foreignUrl = urls.find(
    (url) => !url.startsWith(caller.mediaUrlPrefix) || URL_ALIAS_PATTERN.test(url),
  );
  if (foreignUrl !== undefined) {
    throw createRefusal(
      'foreignMedia',
      `url must be a plain URL under the caller's prefix, received ${foreignUrl}`,
    );
  }
}

/** True when either member blocks the other. Reads inside `transaction` when one is given. */
export async function isBlockedPair(firstUserId, secondUserId, transaction) {
  const blocks = await Promise.all([
    readDocument(getReference('blocks', `${firstUserId}_${secondUserId}`), transaction),
    readDocument(getReference('blocks', `${secondUserId}_${firstUserId}`), transaction),
  ]);
  return blocks.some(Boolean);
}

export async function assertNotBlocked(firstUserId, secondUserId, transaction) {
  if (await isBlockedPair(firstUserId, secondUserId, transaction)) {
    throw createRefusal('blocked', `a block exists between ${firstUserId} and ${secondUserId}`);
  }
}
