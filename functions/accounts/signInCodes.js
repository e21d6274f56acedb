import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_CODE_RESEND_DELAY_MS } from '../shared/accountFields.js';
import { SIGN_IN_CODE_LENGTH } from '../shared/limits.js';
import { hashText } from './hashText.js';

const WRONG_ATTEMPT_MAX_COUNT = 5;
const CODE_HASH_BYTES = 32;

function getCodeReference(email) {
  return getReference('signInCodes', hashText(email));
}

/** There are only a million codes, so the hash is a slow one, salted with the address. */
function hashCode(email, code) {
  return promisify(scrypt)(code, email, CODE_HASH_BYTES);
}

/** Replaces the code of `email` with a new one, and returns it. Only its hash is stored. */
export async function issueSignInCode(email) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = await hashCode(email, code);
  const reference = getCodeReference(email);

  await runTransaction(async (transaction) => {
    const previousCode = await readDocument(reference, transaction);
    const nowMs = Date.now();
    const retryAfterMs = previousCode ? previousCode.resendAt.toMillis() - nowMs : 0;
    if (retryAfterMs > 0) {
      throw createRefusal('codeAlreadySent', `the next code is allowed in ${retryAfterMs} ms`, {
        retryAfterMs,
      });
    }
    transaction.set(reference, {
      codeHash,
      wrongAttemptCount: 0,
      resendAt: Timestamp.fromMillis(nowMs + SIGN_IN_CODE_RESEND_DELAY_MS),
      expiresAt: Timestamp.fromMillis(nowMs + SIGN_IN_CODE_LIFETIME_MS),
    });
  });
  return code;
}

export function deleteSignInCode(email) {
  return getCodeReference(email).delete();
}

/** Deletes the code of `email` when `code` matches it. Otherwise counts the attempt and throws a refusal. */
export async function consumeSignInCode(email, code) {
  const codeHash = await hashCode(email, code);
  const reference = getCodeReference(email);

  // The refusal is thrown after the commit, because throwing inside would roll back the attempt count.
  const refusalReason = await runTransaction(async (transaction) => {
    const storedCode = await readDocument(reference, transaction);
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) return 'codeExpired';
    if (storedCode.wrongAttemptCount >= WRONG_ATTEMPT_MAX_COUNT) return 'codeLocked';

    if (timingSafeEqual(codeHash, storedCode.codeHash)) {
      transaction.delete(reference);
      return null;
    }
    const wrongAttemptCount = storedCode.wrongAttemptCount + 1;
    transaction.update(reference, { wrongAttemptCount });
    return wrongAttemptCount < WRONG_ATTEMPT_MAX_COUNT ? 'codeIncorrect' : 'codeLocked';
  });
  if (refusalReason) throw createRefusal(refusalReason, `code was refused with ${refusalReason}`);
}
