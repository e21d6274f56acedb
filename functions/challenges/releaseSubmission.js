import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { idSchema } from '../core/schemas.js';
import { isClaimedBy } from '../shared/challenges.js';
import { releaseClaim } from './claims.js';

/** Releases the caller's claim. Without one, it changes nothing. */
export const releaseSubmission = defineCallable({
  access: 'mentor',
  schema: z.object({ submissionId: idSchema }),
  handler: ({ input, caller }) =>
    releaseClaim(input.submissionId, (submission) => isClaimedBy(submission, caller.id)),
});
