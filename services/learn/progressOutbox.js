import { applyProgressChange } from '../../utils/learn/progress';

/** Playback that stopped this close to the end starts again from the beginning. */
const END_MARGIN_SEC = 2;

function getTargetKey(itemId) {
  return `progress:${itemId}`;
}

export function isProgressItem(outboxItem, itemId) {
  return outboxItem.targetKey === getTargetKey(itemId);
}

/** Returns the `progress` of `itemId` as it will be once `outboxItems` have been sent. */
export function applyUnsentProgress(progress, outboxItems, itemId) {
  return outboxItems
    .filter((item) => isProgressItem(item, itemId) && item.status !== 'refused')
    .reduce((result, item) => applyProgressChange(result, item.payload), progress);
}

/**
 * `change` is `{ itemId, itemType, positionSec?, watchedRanges?, length?, isPro? }`. A course item
 * completes once its ranges cover enough of `length`. The change replaces a queued one and includes it.
 */
export function enqueueProgress(outbox, change) {
  const unsentChange = outbox.store
    .getState()
    .items.findLast((item) => item.type === 'saveProgress' && isProgressItem(item, change.itemId))?.payload;
  const { watchedRanges } = applyProgressChange(unsentChange, change);

  return outbox.enqueueItem({
    type: 'saveProgress',
    targetKey: getTargetKey(change.itemId),
    payload: { ...unsentChange, ...change, watchedRanges, updatedAt: Date.now() },
  });
}

/** Stores a report of the playback controller. Clips and voice notes have no `progressTarget`. */
export async function enqueuePlaybackProgress(outbox, { medium, positionSec, durationSec, playedRanges }) {
  if (!medium.progressTarget) return;

  const isAtEnd = durationSec > 0 && positionSec >= durationSec - END_MARGIN_SEC;
  await enqueueProgress(outbox, {
    ...medium.progressTarget,
    positionSec: isAtEnd ? 0 : Math.floor(positionSec),
    watchedRanges: playedRanges,
    length: medium.durationSec ?? durationSec,
  });
}

export function enqueueLessonCompletion(outbox, { lessonId, isPro }) {
  return outbox.enqueueItem({
    type: 'completeLesson',
    targetKey: getTargetKey(lessonId),
    payload: { itemId: lessonId, completed: true, isPro, updatedAt: Date.now() },
  });
}
