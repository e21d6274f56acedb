import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { runTransaction } from '../core/documents.js';
import { idSchema } from '../core/schemas.js';
import { HOUR_MS } from '../shared/time.js';
import { buildReadSequences } from './buildConversation.js';
import { getConversationReference, requireOwnGroup } from './conversationAccess.js';
import { requireNewMemberIds, userIdsSchema } from './groupMembers.js';

/** A new member can read the earlier messages, and none of them counts as unread. */
export const addGroupMembers = defineCallable({
  access: 'pro',
  schema: z.object({ conversationId: idSchema, userIds: userIdsSchema }),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
  handler({ input: { conversationId, userIds }, caller }) {
    return runTransaction(async (transaction) => {
      const { memberIds, readSequences, lastSequence } = await requireOwnGroup({
        conversationId,
        userId: caller.id,
        transaction,
      });
      const newMemberIds = await requireNewMemberIds({
        callerId: caller.id,
        memberIds,
        userIds,
        transaction,
      });

      transaction.update(getConversationReference(conversationId), {
        memberIds: [...memberIds, ...newMemberIds],
        readSequences: { ...readSequences, ...buildReadSequences(newMemberIds, lastSequence) },
      });
    });
  },
});
