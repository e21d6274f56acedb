import { FieldValue } from 'firebase-admin/firestore';

import { defineWriteTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { isCritiqueOfAnother } from '../shared/comments.js';
import { getCommentReference } from './commentAccess.js';

const NO_COUNTS = { commentCount: 0, critiqueCount: 0, mentorCritiqueCount: 0 };

/** Returns what `comment` adds to each counter of `post`. */
function getCommentCounts(post, comment) {
  if (comment?.status !== 'visible') return NO_COUNTS;

  const isCritique = isCritiqueOfAnother(comment);
  const isAnswer = post.kind === 'question' && !comment.parentId && !comment.isByAuthor;
  return {
    commentCount: 1,
    critiqueCount: isCritique ? 1 : 0,
    mentorCritiqueCount: comment.isByMentor && (isCritique || isAnswer) ? 1 : 0,
  };
}

/**
 * Keeps a post's counters equal to its visible comments, whoever changes them. A `countedComments` marker
 * records what each comment has already added.
 */
export const countComment = defineWriteTrigger({
  document: 'posts/{postId}/comments/{commentId}',
  async handler({ params, before, after }) {
    if (before?.status === after?.status) return;

    // The post is read outside the transaction, so that parallel comments do not abort one another.
    const postReference = getReference('posts', params.postId);
    const post = await readDocument(postReference);
    if (!post) return;

    await runTransaction(async (transaction) => {
      const markerReference = postReference.collection('countedComments').doc(params.commentId);
      const [comment, marker] = await transaction.getAll(getCommentReference(params), markerReference);
      const counts = getCommentCounts(post, comment.data());
      const previousCounts = marker.data() ?? NO_COUNTS;
      if (counts.commentCount === previousCounts.commentCount) return;

      const increments = Object.keys(counts).map((name) => [
        name,
        FieldValue.increment(counts[name] - previousCounts[name]),
      ]);
      transaction.update(postReference, Object.fromEntries(increments));
      transaction.set(markerReference, counts);
    });
  },
});
