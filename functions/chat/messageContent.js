import { z } from 'zod';

import { createOptionalTextSchema, createTextSchema, imageSchema, urlSchema } from '../core/schemas.js';
import { toImageFields } from '../shared/images.js';
import { MESSAGE_MAX_LENGTH, VOICE_NOTE_MAX_SECONDS } from '../shared/limits.js';
import { BLANK_MESSAGE_FIELDS, WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '../shared/messages.js';
import { isBlank } from '../shared/text.js';

export const messageContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: createTextSchema(MESSAGE_MAX_LENGTH) }),
  z.object({
    type: z.literal('image'),
    image: imageSchema,
    text: createOptionalTextSchema(MESSAGE_MAX_LENGTH).nullish(),
  }),
  z.object({
    type: z.literal('voice'),
    mediaUrl: urlSchema,
    durationSec: z.int().min(1).max(VOICE_NOTE_MAX_SECONDS),
    waveform: z.array(z.int().min(0).max(WAVEFORM_MAX_LEVEL)).length(WAVEFORM_BAR_COUNT),
  }),
]);

/** Returns every content field of a message document for `content`, the result of messageContentSchema. */
export function toMessageFields({ image, text, ...content }) {
  return {
    ...BLANK_MESSAGE_FIELDS,
    ...content,
    ...(text && !isBlank(text) && { text }),
    ...(image && { mediaUrl: image.url, imageDetails: toImageFields([image]).imageDetails }),
  };
}
