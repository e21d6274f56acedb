import { z } from 'zod';

import { assertCanAccess } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { getCourseItemLength, getProgressId, parseCourseItem } from '../shared/learnDocuments.js';
import { meetsCompletionRatio } from '../shared/watchedRanges.js';
import { readCourseOfItem } from './readCourseOfItem.js';
import { recordCompletion } from './recordCompletion.js';

const COURSE_ITEM_XP = 10;

/** `durationSec` is the player's measurement. It counts only for a video that has none stored. */
export const completeCourseItem = defineCallable({
  access: 'member',
  schema: z.object({ itemId: idSchema, durationSec: z.number().positive().nullish() }),
  async handler({ input, caller }) {
    const item = parseCourseItem(await requireDocument(getReference('courseItems', input.itemId)));
    assertCanAccess(caller, await readCourseOfItem(item));

    const progress = await readDocument(getReference('progress', getProgressId(caller.id, item.id)));
    const length = getCourseItemLength(item) ?? input.durationSec;
    if (!meetsCompletionRatio(progress?.watchedRanges, length)) {
      throw createRefusal('notWatched', `watchedRanges of item ${item.id} cover under 90% of ${length}`);
    }

    return recordCompletion({ caller, itemType: 'courseItem', itemId: item.id, xp: COURSE_ITEM_XP });
  },
});
