import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { MINUTE_MS } from '../shared/time.js';
import { buildConversation } from './buildConversation.js';
import { assertReachableMembers, getDirectPairReference } from './conversationAccess.js';

/** Returns the `conversationId` that the caller shares with `userId`, creating the conversation once. */
export const openDirectConversation = defineCallable({
  access: 'pro',
  schema: z.object({ userId: idSchema }),
  rateLimit: { maxCount: 20, windowMs: MINUTE_MS },
  async handler({ input: { userId }, caller }) {
    if (userId === caller.id) {
      throw createRefusal('invalidInput', 'userId must differ from the caller', { field: 'userId' });
    }
    const memberIds = [caller.id, userId];
    const pairReference = getDirectPairReference(memberIds);

    return runTransaction(async (transaction) => {
      const pair = await readDocument(pairReference, transaction);
      if (pair) return { conversationId: pair.conversationId };

      await assertReachableMembers({ callerId: caller.id, userIds: [userId], transaction });
      const conversationReference = getFirestore().collection('conversations').doc();
      transaction.create(conversationReference, buildConversation({ type: 'direct', memberIds }));
      transaction.create(pairReference, { conversationId: conversationReference.id });
      return { conversationId: conversationReference.id };
    });
  },
});
