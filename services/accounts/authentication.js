import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { normalizeEmail } from '../../functions/shared/text';
import { callFunction } from '../firebase/callFunction';
import { createRefusal, getErrorReason } from '../firebase/errors';
import { sendOnlineRequest } from '../firebase/sendOnlineRequest';

// Without enumeration protection Auth tells an unknown address from a wrong password. The app never does.
const REASON_BY_AUTH_CODE = {
  'auth/invalid-credential': 'credentialsIncorrect',
  'auth/user-not-found': 'credentialsIncorrect',
  'auth/wrong-password': 'credentialsIncorrect',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidInput',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'suspended',
};

/** Runs `sendRequest`, and rethrows the errors of the Auth SDK as refusals. */
async function sendAuthRequest(sendRequest) {
  try {
    return await sendOnlineRequest(sendRequest);
  } catch (error) {
    const reason = REASON_BY_AUTH_CODE[error.code];
    throw reason ? createRefusal(reason, error.message) : error;
  }
}

function createIgnoringHandler(ignoredReason) {
  return (error) => {
    if (getErrorReason(error) !== ignoredReason) throw error;
  };
}

export function signInWithPassword({ auth }, { email, password }) {
  return sendAuthRequest(() => signInWithEmailAndPassword(auth, normalizeEmail(email), password));
}

export function signUpWithPassword({ auth }, { email, password }) {
  return sendAuthRequest(() => createUserWithEmailAndPassword(auth, normalizeEmail(email), password));
}

export async function reauthenticateWithPassword({ auth }, password) {
  const credential = EmailAuthProvider.credential(await getAccountEmail({ auth }), password);
  return sendAuthRequest(() => reauthenticateWithCredential(auth.currentUser, credential));
}

/** Resolves for an unknown address too. */
export function sendPasswordReset({ auth }, { email, locale }) {
  auth.languageCode = locale;
  return sendAuthRequest(() => sendPasswordResetEmail(auth, normalizeEmail(email))).catch(
    createIgnoringHandler('credentialsIncorrect'),
  );
}

/** Resolves when a code is on its way to `email`, which includes one that was sent moments ago. */
export function requestSignInCode({ functions }, { email, locale }) {
  return sendAuthRequest(() => callFunction(functions, 'requestSignInCode', { email, locale })).catch(
    createIgnoringHandler('codeAlreadySent'),
  );
}

/** Resolves to `{ token, isPasswordRevoked }`. The code is then used up; `token` lasts an hour. */
export function verifySignInCode({ functions }, { email, code }) {
  return sendAuthRequest(() => callFunction(functions, 'verifySignInCode', { email, code }));
}

export function signInWithToken({ auth }, token) {
  return sendAuthRequest(() => signInWithCustomToken(auth, token));
}

/** Resolves to the signed-in account's address, once Auth has restored its session. */
export async function getAccountEmail({ auth }) {
  await auth.authStateReady();
  return auth.currentUser?.email ?? null;
}
