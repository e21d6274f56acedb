import { signInWithEmailAndPassword } from 'firebase/auth';

import { buildUser } from '../../../dev/seed/buildUser.mjs';
import { buildProfile } from '../../../functions/accounts/profilePreview.js';
import { adminAuth, adminFirestore } from './admin.js';
import { createClient } from './clients.js';
import { createId } from './createId.js';

const PASSWORD = 'test-password';

/** Returns a signed-in client for a new Auth account that has not registered as a member. */
export async function createAccount({
  email = `${createId('member')}@mashq.test`,
  emailVerified = true,
} = {}) {
  const { uid } = await adminAuth.createUser({ email, emailVerified, password: PASSWORD });
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, email, PASSWORD);
  return { ...client, uid, email, password: PASSWORD };
}

/**
 * Returns a signed-in client for a new member: free, active and English unless the options, which are
 * fields of the `users` document, say otherwise. `tier: 'pro'` alone gives a current subscription.
 */
export async function createMember({
  email,
  emailVerified,
  displayName = createId('Member '),
  ...fields
} = {}) {
  const account = await createAccount({ email, emailVerified });
  const user = buildUser({ displayName, ...fields });
  const profile = buildProfile(user);

  const batch = adminFirestore.batch().set(adminFirestore.doc(`users/${account.uid}`), user);
  if (profile) batch.set(adminFirestore.doc(`profiles/${account.uid}`), profile);
  await batch.commit();
  return { ...account, displayName, locale: user.locale };
}
