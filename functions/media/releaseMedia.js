import { getFirestore } from 'firebase-admin/firestore';

/** Queues `urls` for deletion from the bucket. `writer` is a transaction or a batch. */
export function releaseMedia(writer, urls) {
  if (urls.length > 0) writer.create(getFirestore().collection('mediaDeletions').doc(), { urls });
}
