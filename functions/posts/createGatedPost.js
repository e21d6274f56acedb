import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { assertCanAccess, assertOwnMediaUrls } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { idSchema, imagesSchema } from '../core/schemas.js';
import { getImageFileUrls } from '../shared/images.js';
import { buildPostFields, POST_KINDS } from '../shared/posts.js';
import { assertAuthor } from './postAccess.js';
import { assertPostingAllowed } from './postingRate.js';
import { editablePostSchema } from './schemas.js';

/** Creates a post after checking its space's gate. Rules allow a direct write in public spaces only. */
export const createGatedPost = defineCallable({
  access: 'member',
  schema: editablePostSchema.extend({ spaceId: idSchema, kind: z.enum(POST_KINDS), images: imagesSchema }),
  async handler({ input, caller }) {
    assertOwnMediaUrls(caller, getImageFileUrls(input.images));

    await runTransaction(async (transaction) => {
      const reference = getReference('posts', input.postId);
      const existingPost = await readDocument(reference, transaction);
      // A repeated call succeeds even if the author has reached the rate limit or lost Pro since.
      if (existingPost) return assertAuthor(caller, existingPost);

      assertCanAccess(caller, await requireDocument(getReference('spaces', input.spaceId), transaction));
      await assertPostingAllowed(transaction, caller);
      transaction.create(reference, {
        ...buildPostFields({ ...input, authorId: caller.id }),
        createdAt: FieldValue.serverTimestamp(),
      });
    });
  },
});
