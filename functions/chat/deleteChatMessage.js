import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { BLANK_MESSAGE_FIELDS, getMessageFileUrls } from '../shared/messages.js';
import { getMessageReference } from './conversationAccess.js';

/** Blanks the message and keeps its id, so a late retry of createChatMessage cannot recreate it. */
export const deleteChatMessage = defineCallable({
  access: 'member',
  schema: z.object({ conversationId: idSchema, messageId: idSchema }),
  handler({ input: { conversationId, messageId }, caller }) {
    const reference = getMessageReference(conversationId, messageId);

    return runTransaction(async (transaction) => {
      const message = await requireDocument(reference, transaction);
      if (message.senderId !== caller.id) {
        throw createRefusal('forbidden', `messages/${messageId} was not sent by ${caller.id}`);
      }
      if (message.status !== 'sent') return;

      transaction.update(reference, { ...BLANK_MESSAGE_FIELDS, status: 'deleted' });
      releaseMedia(transaction, getMessageFileUrls(message));
    });
  },
});
