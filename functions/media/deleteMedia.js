import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { assertOwnMediaUrls } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { urlSchema } from '../core/schemas.js';
import { HOUR_MS } from '../shared/time.js';
import { releaseMedia } from './releaseMedia.js';

/** Goes through the deletion queue, so an owner cannot delete a file that an open report needs. */
export const deleteMedia = defineCallable({
  access: 'member',
  schema: z.object({ url: urlSchema }),
  rateLimit: { maxCount: 300, windowMs: HOUR_MS },
  async handler({ input, caller }) {
    assertOwnMediaUrls(caller, [input.url]);
    const batch = getFirestore().batch();
    releaseMedia(batch, [input.url]);
    await batch.commit();
  },
});
