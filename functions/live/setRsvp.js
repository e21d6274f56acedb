import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { idSchema } from '../core/schemas.js';
import { MINUTE_MS } from '../shared/time.js';
import { liveSessionPreview } from './liveSessionPreview.js';
import { createRsvp, deleteRsvp } from './rsvps.js';

export const setRsvp = defineCallable({
  access: 'member',
  schema: z.object({ sessionId: idSchema, isGoing: z.boolean() }),
  rateLimit: { maxCount: 30, windowMs: MINUTE_MS },
  async handler({ input: { sessionId, isGoing }, caller }) {
    if (isGoing) await createRsvp({ sessionId, caller });
    else await deleteRsvp({ sessionId, userId: caller.id });

    // The app reloads the count as soon as this call returns, which can be before the preview trigger runs.
    await liveSessionPreview.publishPreview(sessionId);
  },
});
