import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { runTransaction } from '../core/documents.js';
import { idSchema } from '../core/schemas.js';
import { getConversationReference, requireOwnConversation } from './conversationAccess.js';

/** Records that the caller has read up to `sequence`. The stored sequence never decreases. */
export const markConversationRead = defineCallable({
  access: 'member',
  schema: z.object({ conversationId: idSchema, sequence: z.int().positive() }),
  handler({ input: { conversationId, sequence }, caller }) {
    return runTransaction(async (transaction) => {
      const { readSequences, lastSequence } = await requireOwnConversation({
        conversationId,
        userId: caller.id,
        transaction,
      });
      const readSequence = Math.min(sequence, lastSequence);
      if (readSequence <= readSequences[caller.id]) return;

      transaction.update(getConversationReference(conversationId), {
        readSequences: { ...readSequences, [caller.id]: readSequence },
      });
    });
  },
});
