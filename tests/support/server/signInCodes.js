import { signInWithCustomToken } from 'firebase/auth';

import { hashText } from '../../../functions/accounts/hashText.js';
import { getSentCode } from './accounts.js';
import { adminFirestore } from '../core/admin.js';
import { createClient } from '../core/clients.js';

const signedOutClient = createClient();

export function getCodePath(email) {
  return `signInCodes/${hashText(email)}`;
}

export function requestCode(email, locale = 'en') {
  return signedOutClient.callFunction('requestSignInCode', { email, locale });
}

export async function receiveCode(email) {
  await requestCode(email);
  return getSentCode(email);
}

export function verifyCode(email, code) {
  return signedOutClient.callFunction('verifySignInCode', { email, code });
}

export async function signInByCode(email) {
  const { token, isPasswordRevoked } = await verifyCode(email, await receiveCode(email));
  const client = createClient();
  const { user } = await signInWithCustomToken(client.auth, token);
  return { ...client, uid: user.uid, isPasswordRevoked };
}

export function setResendTime(email, timeMs) {
  return adminFirestore.doc(getCodePath(email)).update({ resendAt: new Date(timeMs) });
}
