import { getFirestore } from 'firebase-admin/firestore';

import { definePagedJob } from '../core/definePagedJob.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { getMessageFileUrls } from '../shared/messages.js';
import { getConversationReference } from './conversationAccess.js';

const JOB_PAGE_SIZE = 100;

/** Deletes a conversation that has no members left, with its messages and their files. */
export const conversationDeletionJob = definePagedJob({
  collection: 'conversationDeletionJobs',
  async processPage({ state }) {
    const reference = getConversationReference(state.conversationId);
    const { docs } = await reference.collection('messages').limit(JOB_PAGE_SIZE).get();
    const isLastPage = docs.length < JOB_PAGE_SIZE;

    const batch = getFirestore().batch();
    docs.forEach((snapshot) => batch.delete(snapshot.ref));
    releaseMedia(
      batch,
      docs.flatMap((snapshot) => getMessageFileUrls(snapshot.data())),
    );
    if (isLastPage) batch.delete(reference);
    await batch.commit();

    return isLastPage ? null : state;
  },
});
