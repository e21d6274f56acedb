import { randomBytes } from 'node:crypto';

/** Tests share a database, so every document, address and title that a test looks for is unique. */
export function createId(prefix = 'id') {
  return `${prefix}${randomBytes(8).toString('hex')}`;
}
