import { z } from 'zod';

import { assertCanAccess } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, requireDocument } from '../core/documents.js';
import { idSchema } from '../core/schemas.js';
import { parseLesson } from '../shared/learnDocuments.js';
import { recordCompletion } from './recordCompletion.js';

export const completeLesson = defineCallable({
  access: 'member',
  schema: z.object({ lessonId: idSchema }),
  async handler({ input, caller }) {
    const lesson = parseLesson(await requireDocument(getReference('lessons', input.lessonId)));
    assertCanAccess(caller, lesson);

    return recordCompletion({ caller, itemType: 'lesson', itemId: lesson.id, xp: lesson.xp });
  },
});
