import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { SECOND_MS } from '../shared/time.js';

const DEVICE_TOKEN_MAX_COUNT = 400;

/** Returns the `auth_time` below which the ID tokens of `account`, an Auth user record, are revoked. */
export function getTokensValidAfterSec({ tokensValidAfterTime }) {
  return tokensValidAfterTime ? Date.parse(tokensValidAfterTime) / SECOND_MS : 0;
}

/** The suffix satisfies any character classes that the project's password policy requires. */
function generatePassword() {
  return `${randomBytes(18).toString('base64url')}aA1!`;
}

/** Invalidates the password, every session and every push registration of `userId`. */
export async function revokeAccess(userId) {
  await getAuth().updateUser(userId, { password: generatePassword() });
  // `auth_time` counts whole seconds, so a revocation skips sessions that began in the same second.
  await delay(SECOND_MS);
  await getAuth().revokeRefreshTokens(userId);
  const tokensValidAfterSec = getTokensValidAfterSec(await getAuth().getUser(userId));

  const userReference = getReference('users', userId);
  const deviceTokensQuery = getFirestore()
    .collection('deviceTokens')
    .where('userId', '==', userId)
    .limit(DEVICE_TOKEN_MAX_COUNT);

  await runTransaction(async (transaction) => {
    const user = await readDocument(userReference, transaction);
    const deviceTokens = await transaction.get(deviceTokensQuery);
    // Before registration there is no document; registerMember then copies the value from Auth.
    if (user) transaction.update(userReference, { tokensValidAfterSec });
    deviceTokens.forEach((snapshot) => transaction.delete(snapshot.ref));
  });
}
