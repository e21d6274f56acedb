import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { idSchema } from '../core/schemas.js';
import { requireOwnGroup } from './conversationAccess.js';
import { removeMemberFromConversation } from './removeMemberFromConversation.js';

export const leaveGroup = defineCallable({
  access: 'member',
  schema: z.object({ conversationId: idSchema }),
  async handler({ input: { conversationId }, caller }) {
    await requireOwnGroup({ conversationId, userId: caller.id });
    await removeMemberFromConversation({ conversationId, userId: caller.id });
  },
});
