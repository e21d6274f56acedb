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
// Reauthentication asks for no address, so its refusal names only the password.
const REAUTHENTICATION_REASON_BY_AUTH_CODE = {
  ...REASON_BY_AUTH_CODE,
  'auth/invalid-credential': 'passwordIncorrect',
  'auth/wrong-password': 'passwordIncorrect',
};

/** Runs `sendRequest`, and rethrows the errors of the Auth SDK as refusals. */
async function sendAuthRequest(sendRequest, reasonByAuthCode = REASON_BY_AUTH_CODE) {
  try {
    return await sendOnlineRequest(sendRequest);
  } catch (error) {
    const reason = reasonByAuthCode[error.code];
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
  return sendAuthRequest(
    () => reauthenticateWithCredential(auth.currentUser, credential),
    REAUTHENTICATION_REASON_BY_AUTH_CODE,
  );
}

/** Resolves for an unknown address too. */
export function sendPasswordReset({ auth }, { email, locale }) {
  auth.languageCode = locale;
  return sendAuthRequest(() => sendPasswordResetEmail(auth, normalizeEmail(email))).catch(
    createIgnoringHandler('credentialsIncorrect'),
  );
}

/** Resolves once a code is sent to `email`, and also when one was sent within the resend delay. */
export function requestSignInCode({ functions }, { email, locale }) {
  return callFunction(functions, 'requestSignInCode', { email, locale }).catch(
    createIgnoringHandler('codeAlreadySent'),
  );
}

/** Resolves to `{ token, isPasswordRevoked }`. The code is then used up; `token` lasts an hour. */
export function verifySignInCode({ functions }, { email, code }) {
  return callFunction(functions, 'verifySignInCode', { email, code });
}

export function signInWithToken({ auth }, token) {
  return sendAuthRequest(() => signInWithCustomToken(auth, token));
}

/** Resolves to the signed-in account's address, once Auth has restored its session. */
export async function getAccountEmail({ auth }) {
  await auth.authStateReady();
  return auth.currentUser?.email ?? null;
}
