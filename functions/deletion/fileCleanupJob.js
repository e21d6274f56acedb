import { getFirestore } from 'firebase-admin/firestore';

import { definePagedJob } from '../core/definePagedJob.js';
import { getReference } from '../core/documents.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { IN_FILTER_MAX_COUNT } from '../shared/limits.js';
import { getPostFileUrls } from '../shared/posts.js';

/**
 * Exempts the files of `post` from the cleanup. No query finds a post by a thumbnail or an earlier version,
 * so `retainedFiles` lists every URL. The document is permanent, because a job page can run again.
 */
export function retainPostFiles(transaction, post) {
  const urls = getPostFileUrls(post);
  if (urls.length > 0) transaction.set(getReference('retainedFiles', post.id), { urls });
}

async function excludeRetainedUrls(urls) {
  const { docs } = await getFirestore()
    .collection('retainedFiles')
    .where('urls', 'array-contains-any', urls)
    .get();
  const retainedUrls = new Set(docs.flatMap((snapshot) => snapshot.get('urls')));
  return urls.filter((url) => !retainedUrls.has(url));
}

/**
 * Deletes the files under `state.urlPrefix`, the prefix of an erased account, that no retained post uses.
 * It lists the bucket, because no document names an upload whose content was never sent.
 */
export const fileCleanupJob = definePagedJob({
  collection: 'fileCleanupJobs',
  async processPage({ state, dependencies }) {
    const urls = await dependencies.mediaBucket.listFileUrls({ ...state, maxCount: IN_FILTER_MAX_COUNT });
    if (urls.length === 0) return null;

    const batch = getFirestore().batch();
    releaseMedia(batch, await excludeRetainedUrls(urls));
    await batch.commit();
    return { ...state, afterUrl: urls.at(-1) };
  },
});
