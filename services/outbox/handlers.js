import accountHandlers from '../accounts/outboxHandlers';
import alertHandlers from '../alerts/outboxHandlers';
import challengeHandlers from '../challenges/outboxHandlers';
import chatHandlers from '../chat/outboxHandlers';
import commentHandlers from '../comments/outboxHandlers';
import learnHandlers from '../learn/outboxHandlers';
import liveHandlers from '../live/outboxHandlers';
import postHandlers from '../posts/outboxHandlers';
import safetyHandlers from '../safety/outboxHandlers';

/**
 * One handler per item type. Stored items name their type and carry its payload, so changing either
 * needs a migration.
 *
 * - `sendItem({ id, payload, media, firebase, uid, queryClient })`: async and idempotent. `media` holds
 *   the uploaded attachments.
 * - `onSent({ ...the same, result })`: optional and synchronous; updates the query cache just before the
 *   item leaves the queue.
 * - `keepsLastOnly`: a new item replaces queued ones of the same type and target.
 * - `isBackground`: the item has no failed state on screen. It retries without limit, and a refusal
 *   discards it with a toast.
 */
export const OUTBOX_HANDLERS = {
  ...accountHandlers,
  ...alertHandlers,
  ...challengeHandlers,
  ...chatHandlers,
  ...commentHandlers,
  ...learnHandlers,
  ...liveHandlers,
  ...postHandlers,
  ...safetyHandlers,
};
