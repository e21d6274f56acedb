import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { enforceClientRateLimit } from './enforceClientRateLimit.js';
import { revokeAccess } from './revokeAccess.js';
import { emailSchema, signInCodeSchema } from './schemas.js';
import { consumeSignInCode } from './signInCodes.js';

async function getOrCreateAccount(email) {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
    return getAuth().createUser({ email, emailVerified: true });
  }
}

/**
 * Exchanges an emailed code for a custom token.
 *
 * Anyone can register any address with a password, so the first proof of owning an address revokes the
 * access that was set up without one. A caller who is already signed in to the account holds both the
 * password and the mailbox, and loses nothing.
 */
export const verifySignInCode = defineCallable({
  access: 'public',
  schema: z.object({ email: emailSchema, code: signInCodeSchema }),
  async handler({ input: { email, code }, request }) {
    await enforceClientRateLimit('verifySignInCode', request);
    await consumeSignInCode(email, code);
    const { uid, emailVerified } = await getOrCreateAccount(email);

    const isPasswordRevoked = !emailVerified && request.auth?.uid !== uid;
    if (isPasswordRevoked) await revokeAccess(uid);
    // This comes after the revocation, so an interrupted revocation runs again with the next code.
    if (!emailVerified) await getAuth().updateUser(uid, { emailVerified: true });

    return { token: await getAuth().createCustomToken(uid), isPasswordRevoked };
  },
});
