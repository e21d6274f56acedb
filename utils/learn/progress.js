import { getCourseItemLength } from '../../functions/shared/learnDocuments';
import { getWatchedRatio, mergeRanges } from '../../functions/shared/watchedRanges';

/** Returns `progress`, which may be missing, with `change` applied. Ranges and completion only grow. */
export function applyProgressChange(progress, change) {
  return {
    positionSec: change.positionSec ?? progress?.positionSec ?? 0,
    watchedRanges: mergeRanges(progress?.watchedRanges, change.watchedRanges),
    completed: Boolean(progress?.completed || change.completed),
    completedAsPro: Boolean(progress?.completedAsPro || (change.completed && change.isPro)),
    updatedAt: change.updatedAt ?? progress?.updatedAt ?? 0,
  };
}

/** An item that was finished without Pro can be finished again for its XP. */
export function canComplete(progress, isPro) {
  return isPro ? !progress?.completedAsPro : !progress?.completed;
}

export function countCompleted(items, progressById) {
  return items.filter((item) => progressById[item.id]?.completed).length;
}

export function getCourseItemFraction(item, progress) {
  return progress?.completed ? 1 : getWatchedRatio(progress?.watchedRanges, getCourseItemLength(item));
}

export function getCourseFraction(items, progressById) {
  return items.reduce(
    (total, item) => total + getCourseItemFraction(item, progressById[item.id]) / items.length,
    0,
  );
}

/**
 * Returns the item to continue with: the most recently used one, or else the first one after it (wrapping
 * around) that is unfinished and passes `isAvailable`. Returns undefined when none is left.
 */
export function findItemToContinue(items, progressById, isAvailable = () => true) {
  const updateTimes = items.map((item) => progressById[item.id]?.updatedAt ?? 0);
  const latestIndex = updateTimes.indexOf(Math.max(...updateTimes));

  return [...items.slice(latestIndex), ...items.slice(0, latestIndex)].find(
    (item) => !progressById[item.id]?.completed && isAvailable(item),
  );
}

/** Returns the first unfinished item after `itemId`, or else the one that follows it, if any. */
export function findNextItem(items, progressById, itemId) {
  const laterItems = items.slice(items.findIndex((item) => item.id === itemId) + 1);
  return laterItems.find((item) => !progressById[item.id]?.completed) ?? laterItems[0];
}
