// Watched ranges are stored flat, as [start, end, start, end, …], because Firestore has no nested arrays.
// They count seconds in a video and slides in a deck.

/** firestore.rules allows 200 numbers. */
const RANGE_MAX_COUNT = 100;
const COMPLETION_RATIO = 0.9;

function toPairs(ranges) {
  const numbers = Array.isArray(ranges) ? ranges : [];
  return Array.from({ length: numbers.length / 2 }, (_, index) =>
    numbers.slice(index * 2, index * 2 + 2),
  ).filter(([start, end]) => Number.isFinite(start) && Number.isFinite(end) && start >= 0 && start < end);
}

function compareByStart([firstStart], [secondStart]) {
  return firstStart - secondStart;
}

function compareByLengthDescending([firstStart, firstEnd], [secondStart, secondEnd]) {
  return secondEnd - secondStart - (firstEnd - firstStart);
}

/** Returns the sorted union of `rangeLists`. Beyond RANGE_MAX_COUNT, the shortest ranges are dropped. */
export function mergeRanges(...rangeLists) {
  const mergedPairs = [];
  for (const [start, end] of rangeLists.flatMap(toPairs).sort(compareByStart)) {
    const lastPair = mergedPairs.at(-1);
    if (lastPair && start <= lastPair[1]) lastPair[1] = Math.max(lastPair[1], end);
    else mergedPairs.push([start, end]);
  }
  return mergedPairs.sort(compareByLengthDescending).slice(0, RANGE_MAX_COUNT).sort(compareByStart).flat();
}

/** Returns the share of `length` that `ranges` cover, from 0 to 1. An unknown length gives 0. */
export function getWatchedRatio(ranges, length) {
  if (!(length > 0)) return 0;

  const watchedLength = toPairs(mergeRanges(ranges)).reduce(
    (total, [start, end]) => total + Math.min(end, length) - Math.min(start, length),
    0,
  );
  return watchedLength / length;
}

export function meetsCompletionRatio(ranges, length) {
  return getWatchedRatio(ranges, length) >= COMPLETION_RATIO;
}
