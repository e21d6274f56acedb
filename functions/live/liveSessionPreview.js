import { Timestamp } from 'firebase-admin/firestore';

import { definePreview, pickFields } from '../core/definePreview.js';
import { isGated } from '../shared/entitlement.js';
import { getSessionEndMs } from '../shared/liveSessions.js';

const PUBLIC_FIELDS = [
  'title',
  'description',
  'hostId',
  'startsAt',
  'durationMin',
  'coverUrl',
  'recordingItemId',
];

export const liveSessionPreview = definePreview({
  sourceCollection: 'liveSessions',
  previewCollection: 'liveSessionPreviews',
  buildPreview(session) {
    // Staff type sessions into the console, so one stays unlisted until it has a title and a start time.
    if (typeof session.title !== 'string' || !(session.startsAt instanceof Timestamp)) return null;

    return {
      ...pickFields(session, PUBLIC_FIELDS),
      endsAt: Timestamp.fromMillis(getSessionEndMs(session)),
      proOnly: isGated(session),
      rsvpCount: session.rsvpCount ?? 0,
    };
  },
});
