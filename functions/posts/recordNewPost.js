import { recordActivity } from '../achievements/recordActivity.js';
import { defineCreateTrigger } from '../core/defineTrigger.js';
import { updatePostingBlock } from './postingRate.js';

/** Counts a new post toward its author's rate limit and badges, whichever way it was created. */
export const recordNewPost = defineCreateTrigger({
  document: 'posts/{postId}',
  async handler({ after: post }) {
    if (!post?.authorId) return;

    await updatePostingBlock(post.authorId);
    await recordActivity({ userId: post.authorId, kind: 'post', itemId: post.id });
  },
});
