import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { RECENT_SIGN_IN_MAX_AGE_MS } from '../shared/safety.js';
import { SECOND_MS } from '../shared/time.js';
import { accountDeletionJob } from './accountDeletionJob.js';
import { DELETION_STEPS } from './deletionSteps.js';

function assertRecentSignIn(token) {
  const signInAgeMs = Date.now() - token.auth_time * SECOND_MS;
  if (signInAgeMs > RECENT_SIGN_IN_MAX_AGE_MS) {
    const message = `the sign-in must be at most ${RECENT_SIGN_IN_MAX_AGE_MS} ms old, is ${signInAgeMs} ms`;
    throw createRefusal('recentSignInRequired', message);
  }
}

/**
 * Closes the caller's account at once and starts the job that erases it. A suspended member may call it.
 * `deletesContent` blanks their posts and comments; otherwise these only lose their author.
 */
export const deleteAccount = defineCallable({
  access: 'signedIn',
  schema: z.object({ deletesContent: z.boolean() }),
  async handler({ input: { deletesContent }, request: { auth } }) {
    assertRecentSignIn(auth.token);
    const reference = getReference('users', auth.uid);

    await runTransaction(async (transaction) => {
      const user = await readDocument(reference, transaction);
      if (user?.status === 'deleted') return;

      // An account that never registered gets the document too, which stops it from registering now.
      transaction.set(reference, { status: 'deleted' }, { merge: true });
      const state = {
        userId: auth.uid,
        mediaUrlPrefix: user?.mediaUrlPrefix ?? null,
        deletesContent,
        stepName: DELETION_STEPS[0].name,
      };
      accountDeletionJob.startJob(state, transaction);
    });
  },
});
