import { FieldValue } from 'firebase-admin/firestore';

import { getReference } from '../core/documents.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { postAlertsDeletionJob } from '../safety/postAlertsDeletionJob.js';
import { getPostFileUrls } from '../shared/posts.js';
import { getLikeAlertId } from './likeAlert.js';

/**
 * Empties `post`, and deletes its alerts and files. The document remains, so a repeated create cannot
 * restore it. `status` is 'deleted' (by its author) or 'removed' (by moderators).
 */
export function blankPost(transaction, post, status) {
  transaction.update(getReference('posts', post.id), {
    status,
    title: '',
    body: '',
    imageUrls: [],
    imageDetails: [],
    feedbackTopics: [],
    versionNote: FieldValue.delete(),
    previousVersions: FieldValue.delete(),
  });
  transaction.delete(getReference('alerts', getLikeAlertId(post.id)));
  postAlertsDeletionJob.startJob({ postId: post.id }, transaction);
  releaseMedia(transaction, getPostFileUrls(post));
}
