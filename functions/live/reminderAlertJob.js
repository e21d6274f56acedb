import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { setAlert } from '../alerts/setAlert.js';
import { definePagedJob } from '../core/definePagedJob.js';
import { getReference, readDocument } from '../core/documents.js';

const JOB_PAGE_SIZE = 200;

/** Adds a reminder alert for every RSVP of `state.sessionId`. */
export const reminderAlertJob = definePagedJob({
  collection: 'reminderAlertJobs',
  async processPage({ state }) {
    const session = await readDocument(getReference('liveSessions', state.sessionId));
    if (!session) return null;

    const rsvpsQuery = getFirestore()
      .collection('rsvps')
      .where('sessionId', '==', session.id)
      .orderBy(FieldPath.documentId())
      .limit(JOB_PAGE_SIZE);
    const { docs } = await (state.lastId ? rsvpsQuery.startAfter(state.lastId) : rsvpsQuery).get();

    const batch = getFirestore().batch();
    docs.forEach((rsvp) =>
      setAlert(batch, {
        id: `reminder_${rsvp.id}`,
        userId: rsvp.get('userId'),
        type: 'reminder',
        refId: session.id,
        title: session.title,
        startsAt: session.startsAt,
      }),
    );
    await batch.commit();
    return docs.length < JOB_PAGE_SIZE ? null : { ...state, lastId: docs.at(-1).id };
  },
});
