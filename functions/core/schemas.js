import { z } from 'zod';

import { IMAGE_MAX_COUNT, URL_MAX_LENGTH } from '../shared/limits.js';
import { isBlank } from '../shared/text.js';

/** One path segment. Firestore reserves ".", ".." and ids wrapped in double underscores. */
export const idSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,200}$/);
export const localeSchema = z.enum(['ar', 'en']);
export const urlSchema = z.string().min(1).max(URL_MAX_LENGTH);

export function createOptionalTextSchema(maxLength) {
  return z.string().trim().max(maxLength);
}

export function createTextSchema(maxLength) {
  return createOptionalTextSchema(maxLength).refine((text) => !isBlank(text), 'must not be blank');
}

export const imageSchema = z.object({
  url: urlSchema,
  thumbUrl: urlSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  blurhash: z.string().max(100).nullish(),
});
export const imagesSchema = z.array(imageSchema).max(IMAGE_MAX_COUNT);

/** x and y are fractions of the image's size, from its physical top left corner. */
export const pinSchema = z.object({
  imageIndex: z
    .int()
    .min(0)
    .max(IMAGE_MAX_COUNT - 1),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
