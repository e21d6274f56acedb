import * as accounts from './accounts/index.js';
import * as alerts from './alerts/index.js';
import * as billing from './billing/index.js';
import * as challenges from './challenges/index.js';
import * as chat from './chat/index.js';
import * as comments from './comments/index.js';
import * as deletion from './deletion/index.js';
import * as learn from './learn/index.js';
import * as live from './live/index.js';
import * as media from './media/index.js';
import * as posts from './posts/index.js';
import * as safety from './safety/index.js';

/** Every callable, trigger and schedule, by name. A feature's index exports definitions only. */
export const FUNCTION_DEFINITIONS = {
  ...accounts,
  ...alerts,
  ...billing,
  ...challenges,
  ...chat,
  ...comments,
  ...deletion,
  ...learn,
  ...live,
  ...media,
  ...posts,
  ...safety,
};

/**
 * @param {object} dependencies
 * @param {(email: { to, subject, text }) => Promise<void>} dependencies.sendEmail
 * @param {(push: { tokens, title, body, data, badge }) => Promise<void>} dependencies.sendPush
 * @param {(receipt: string) => Promise<{ subscriptionId, expiresAtMs } | null>} dependencies.verifyReceipt
 * @param {{ getUrlPrefix, createUploadUrl, listFileUrls, deleteFile }} dependencies.mediaBucket
 */
export function createFunctions(dependencies) {
  return Object.fromEntries(
    Object.entries(FUNCTION_DEFINITIONS).map(([name, definition]) => [
      name,
      definition.createFunction({ name, dependencies }),
    ]),
  );
}
