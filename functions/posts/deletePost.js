import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument, runTransaction } from '../core/documents.js';
import { blankPost } from './blankPost.js';
import { assertAuthor } from './postAccess.js';
import { postIdSchema } from './schemas.js';

export const deletePost = defineCallable({
  access: 'member',
  schema: postIdSchema,
  async handler({ input, caller }) {
    await runTransaction(async (transaction) => {
      const post = await requireDocument(getReference('posts', input.postId), transaction);
      assertAuthor(caller, post);
      if (post.status === 'visible') blankPost(transaction, post, 'deleted');
    });
  },
});
