import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `text` in hexadecimal, for a document id that does not contain personal data. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}
