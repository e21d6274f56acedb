import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument } from '../core/documents.js';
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

    // The app can reload the preview as soon as this call returns, which is before the preview trigger runs.
    await liveSessionPreview.publishPreview(sessionId);
    const session = await readDocument(getReference('liveSessions', sessionId));
    return { rsvpCount: session?.rsvpCount ?? 0 };
  },
});
