import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createRefusal } from '../core/refusal.js';
import { localeSchema } from '../core/schemas.js';
import { HOUR_MS } from '../shared/time.js';
import { enforceClientRateLimit } from './enforceClientRateLimit.js';
import { hashText } from './hashText.js';
import { emailSchema } from './schemas.js';
import { deleteSignInCode, issueSignInCode } from './signInCodes.js';
import { buildSignInEmail } from './signInEmail.js';

const EMAIL_RATE_LIMIT = { action: 'requestSignInCode', maxCount: 6, windowMs: HOUR_MS };

/** Emails a sign-in code. It never looks the address up, so its answer cannot reveal who has an account. */
export const requestSignInCode = defineCallable({
  access: 'public',
  schema: z.object({ email: emailSchema, locale: localeSchema }),
  async handler({ input: { email, locale }, request, dependencies }) {
    await enforceClientRateLimit('requestSignInCode', request);
    await enforceRateLimit({ ...EMAIL_RATE_LIMIT, subjectId: hashText(email) });
    const code = await issueSignInCode(email);

    try {
      await dependencies.sendEmail(buildSignInEmail({ email, code, locale }));
    } catch (error) {
      logger.error('sendEmail rejected a sign-in code', error);
      // Deleting the undelivered code lifts its `resendAt`, so the next request is accepted at once.
      await deleteSignInCode(email);
      throw createRefusal('emailNotSent', 'sendEmail rejected the message');
    }
  },
});
