import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { localeSchema } from '../core/schemas.js';
import { getLevel } from '../shared/level.js';
import { getTokensValidAfterSec } from './revokeAccess.js';
import { displayNameSchema } from './schemas.js';

/** Creates the caller's `users` document, as a free member. A repeated call changes nothing. */
export const registerMember = defineCallable({
  access: 'signedIn',
  schema: z.object({ displayName: displayNameSchema, locale: localeSchema, acceptsTerms: z.literal(true) }),
  async handler({ input: { displayName, locale }, request: { auth }, dependencies }) {
    // Verifying the address may have revoked earlier sessions while there was no document to record it in.
    const account = await getAuth().getUser(auth.uid);
    const tokensValidAfterSec = account.emailVerified ? getTokensValidAfterSec(account) : 0;
    if (auth.token.auth_time < tokensValidAfterSec) {
      throw createRefusal(
        'sessionRevoked',
        `auth_time ${auth.token.auth_time} precedes ${tokensValidAfterSec}`,
      );
    }

    const reference = getReference('users', auth.uid);
    await runTransaction(async (transaction) => {
      if (await readDocument(reference, transaction)) return;
      transaction.create(reference, {
        displayName,
        avatarUrl: null,
        locale,
        role: 'member',
        tier: 'free',
        proUntil: null,
        status: 'active',
        xp: 0,
        level: getLevel(0),
        counters: {},
        badgeIds: [],
        streakWeeks: 0,
        practiceWeeks: [],
        hiddenUserIds: [],
        notificationSettings: {},
        mediaUrlPrefix: dependencies.mediaBucket.getUrlPrefix(randomUUID()),
        tokensValidAfterSec,
        termsAcceptedAt: FieldValue.serverTimestamp(),
        createdAt: FieldValue.serverTimestamp(),
      });
    });
  },
});
