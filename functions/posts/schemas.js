import { z } from 'zod';

import { createTextSchema, idSchema, localeSchema } from '../core/schemas.js';
import { POST_BODY_MAX_LENGTH, POST_TITLE_MAX_LENGTH } from '../shared/limits.js';
import { FEEDBACK_TOPICS } from '../shared/posts.js';

export const postIdSchema = z.object({ postId: idSchema });

/** The fields that an author may change at any time. */
export const editablePostSchema = postIdSchema.extend({
  title: createTextSchema(POST_TITLE_MAX_LENGTH),
  body: createTextSchema(POST_BODY_MAX_LENGTH),
  lang: localeSchema,
  feedbackTopics: z
    .array(z.enum(FEEDBACK_TOPICS))
    .max(FEEDBACK_TOPICS.length)
    .transform((topics) => [...new Set(topics)]),
});
