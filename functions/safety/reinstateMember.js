import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { setAlert } from '../alerts/setAlert.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument, runTransaction } from '../core/documents.js';
import { idSchema } from '../core/schemas.js';

/** Ends a suspension. It changes nothing for a member who is active or deleted. */
export const reinstateMember = defineCallable({
  access: 'moderator',
  schema: z.object({ userId: idSchema }),
  handler({ input: { userId } }) {
    const reference = getReference('users', userId);

    return runTransaction(async (transaction) => {
      const user = await requireDocument(reference, transaction);
      if (user.status !== 'suspended') return;

      transaction.update(reference, { status: 'active', suspensionReason: FieldValue.delete() });
      setAlert(transaction, {
        id: `reinstated_${userId}`,
        userId,
        type: 'moderation',
        variant: 'reinstated',
        refId: userId,
      });
    });
  },
});
