import { getFirestore } from 'firebase-admin/firestore';

import { defineRestartSchedule } from '../core/defineRestartSchedule.js';
import { defineCreateTrigger } from '../core/defineTrigger.js';
import { getReference } from '../core/documents.js';

/** Settling a report empties its `mediaUrls` and releases them again. */
async function isHeldByReport(url) {
  const reportsQuery = getFirestore().collection('reports').where('mediaUrls', 'array-contains', url);
  return !(await reportsQuery.select().limit(1).get()).empty;
}

export const deleteReleasedMedia = defineCreateTrigger({
  document: 'mediaDeletions/{deletionId}',
  async handler({ params, after, dependencies }) {
    await Promise.all(
      after.urls.map(async (url) => {
        if (!(await isHeldByReport(url))) await dependencies.mediaBucket.deleteFile(url);
      }),
    );
    await getReference('mediaDeletions', params.deletionId).delete();
  },
});

export const restartMediaDeletions = defineRestartSchedule('mediaDeletions');
