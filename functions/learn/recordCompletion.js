import { FieldValue } from 'firebase-admin/firestore';

import { recordActivity } from '../achievements/recordActivity.js';
import { getReference } from '../core/documents.js';
import { hasPro } from '../shared/entitlement.js';
import { getProgressId } from '../shared/learnDocuments.js';

/**
 * Records the activity first: the app stops retrying once it reads `completed`, so that field must not
 * exist without the XP. `completedAsPro` tells the app that completing the item again earns nothing.
 */
export async function recordCompletion({ caller, itemType, itemId, xp }) {
  const award = await recordActivity({ userId: caller.id, kind: itemType, itemId, xp });

  await getReference('progress', getProgressId(caller.id, itemId)).set(
    {
      userId: caller.id,
      itemId,
      itemType,
      completed: true,
      ...(hasPro(caller) && { completedAsPro: true }),
      updatedAt: FieldValue.serverTimestamp(),
    },
    { merge: true },
  );
  return award;
}
