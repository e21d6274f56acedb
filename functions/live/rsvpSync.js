import { isDeepStrictEqual } from 'node:util';

import { defineWriteTrigger } from '../core/defineTrigger.js';
import { defineRsvpJob } from './defineRsvpJob.js';
import { getRsvpSessionFields } from './rsvps.js';

export const rsvpSyncJob = defineRsvpJob({
  collection: 'rsvpSyncJobs',
  processRsvp(transaction, { session, rsvp }) {
    if (session) transaction.update(rsvp.ref, getRsvpSessionFields(session));
    else transaction.delete(rsvp.ref);
  },
});

/** Copies a new title or start time to the session's RSVPs, and deletes them with the session. */
export const queueRsvpSync = defineWriteTrigger({
  document: 'liveSessions/{sessionId}',
  async handler({ params, before, after }) {
    if (!before) return;
    if (after && isDeepStrictEqual(getRsvpSessionFields(before), getRsvpSessionFields(after))) return;
    await rsvpSyncJob.startJob({ sessionId: params.sessionId });
  },
});
