import { getFirestore } from 'firebase-admin/firestore';

import { definePagedJob } from '../core/definePagedJob.js';

const JOB_PAGE_SIZE = 200;

/** Deletes the reply alerts about `state.postId`: they repeat its title, which must not outlive it. */
export const postAlertsDeletionJob = definePagedJob({
  collection: 'postAlertsDeletionJobs',
  async processPage({ state }) {
    const { docs } = await getFirestore()
      .collection('alerts')
      .where('refId', '==', state.postId)
      .where('type', '==', 'reply')
      .select()
      .limit(JOB_PAGE_SIZE)
      .get();

    const batch = getFirestore().batch();
    docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    return docs.length < JOB_PAGE_SIZE ? null : state;
  },
});
