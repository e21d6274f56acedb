import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument, runTransaction } from '../core/documents.js';
import { idSchema } from '../core/schemas.js';
import { requireOwnConversation } from './conversationAccess.js';

/** Beyond this, the conversation that was muted first is unmuted. */
const MUTED_CONVERSATION_MAX_COUNT = 500;

/** The list is stored on `users`, where the conversation's other members cannot read it. */
export const setConversationMuted = defineCallable({
  access: 'member',
  schema: z.object({ conversationId: idSchema, isMuted: z.boolean() }),
  async handler({ input: { conversationId, isMuted }, caller }) {
    await requireOwnConversation({ conversationId, userId: caller.id });
    const userReference = getReference('users', caller.id);

    await runTransaction(async (transaction) => {
      const { mutedConversationIds = [] } = await requireDocument(userReference, transaction);
      const otherIds = mutedConversationIds.filter((id) => id !== conversationId);
      const nextIds = isMuted ? [...otherIds, conversationId] : otherIds;
      transaction.update(userReference, {
        mutedConversationIds: nextIds.slice(-MUTED_CONVERSATION_MAX_COUNT),
      });
    });
  },
});
