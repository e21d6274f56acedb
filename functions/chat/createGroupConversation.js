import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createTextSchema } from '../core/schemas.js';
import { GROUP_TITLE_MAX_LENGTH } from '../shared/limits.js';
import { HOUR_MS } from '../shared/time.js';
import { buildConversation } from './buildConversation.js';
import { getConversationReference } from './conversationAccess.js';
import { requireNewMemberIds, userIdsSchema } from './groupMembers.js';

/** The app makes `conversationId`, so repeating a call whose response was lost creates one group. */
export const createGroupConversation = defineCallable({
  access: 'pro',
  schema: z.object({
    conversationId: z.uuid(),
    title: createTextSchema(GROUP_TITLE_MAX_LENGTH),
    userIds: userIdsSchema,
  }),
  rateLimit: { maxCount: 10, windowMs: HOUR_MS },
  handler({ input: { conversationId, title, userIds }, caller }) {
    const reference = getConversationReference(conversationId);

    return runTransaction(async (transaction) => {
      const conversation = await readDocument(reference, transaction);
      if (conversation?.memberIds.includes(caller.id)) return;
      if (conversation) throw createRefusal('forbidden', `conversationId ${conversationId} is in use`);

      const newMemberIds = await requireNewMemberIds({
        callerId: caller.id,
        memberIds: [caller.id],
        userIds,
        transaction,
      });
      const memberIds = [caller.id, ...newMemberIds];
      transaction.create(reference, buildConversation({ type: 'group', title, memberIds }));
    });
  },
});
