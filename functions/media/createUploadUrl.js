import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { CONTENT_TYPE_BY_EXTENSION, MEDIA_KINDS } from '../shared/mediaKinds.js';
import { HOUR_MS } from '../shared/time.js';

const uploadSchemas = Object.entries(MEDIA_KINDS).map(([kind, { extensions, maxByteCount }]) =>
  z.object({
    kind: z.literal(kind),
    extension: z.enum(extensions),
    byteCount: z.int().positive().max(maxByteCount),
  }),
);

export const createUploadUrl = defineCallable({
  access: 'member',
  schema: z.discriminatedUnion('kind', uploadSchemas),
  // An image takes two uploads, so this allows 25 posts of six images.
  rateLimit: { maxCount: 300, windowMs: HOUR_MS },
  async handler({ input, caller, dependencies }) {
    const url = `${caller.mediaUrlPrefix}${randomUUID()}.${input.extension}`;
    const contentType = CONTENT_TYPE_BY_EXTENSION[input.extension];
    const uploadUrl = await dependencies.mediaBucket.createUploadUrl({
      url,
      contentType,
      byteCount: input.byteCount,
    });
    return { url, uploadUrl, headers: { 'Content-Type': contentType } };
  },
});
