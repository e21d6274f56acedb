import fc from 'fast-check';

import { getWatchedRatio, meetsCompletionRatio, mergeRanges } from '../watchedRanges.js';

test('overlapping and touching ranges merge into one', () => {
  expect(mergeRanges([20, 30, 0, 10], [5, 20], [40, 50])).toEqual([0, 30, 40, 50]);
});

test('a second that was played twice counts once', () => {
  expect(getWatchedRatio([0, 50, 0, 50], 100)).toBe(0.5);
});

test('seconds beyond the length do not count', () => {
  expect(getWatchedRatio([90, 5000], 100)).toBe(0.1);
});

test.each([
  [89, false],
  [90, true],
])('%d of 100 seconds gives meetsCompletionRatio %s', (watchedSec, expected) => {
  expect(meetsCompletionRatio([0, watchedSec], 100)).toBe(expected);
});

test.each([[null], [undefined], [0]])('a length of %s is never watched enough', (length) => {
  expect(meetsCompletionRatio([0, 100], length)).toBe(false);
});

test('malformed ranges are ignored', () => {
  expect(mergeRanges('0,10', ['a', 'b', 9, 3, -5, 2, 0, NaN, 4, 6, 8])).toEqual([4, 6]);
});

test('beyond 100 ranges, the shortest ones are dropped', () => {
  const shortRanges = Array.from({ length: 150 }, (_, index) => [index * 2, index * 2 + 1]).flat();

  const mergedRanges = mergeRanges(shortRanges, [1000, 2000]);

  expect(mergedRanges).toHaveLength(200);
  expect(mergedRanges.slice(-2)).toEqual([1000, 2000]);
});

test('merging gives the same result in any order and when repeated', () => {
  const rangesArbitrary = fc.array(fc.nat(500), { maxLength: 40 });

  fc.assert(
    fc.property(rangesArbitrary, rangesArbitrary, (firstRanges, secondRanges) => {
      const mergedRanges = mergeRanges(firstRanges, secondRanges);
      expect(mergeRanges(secondRanges, firstRanges, mergedRanges)).toEqual(mergedRanges);
    }),
  );
});
