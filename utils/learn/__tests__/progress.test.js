import {
  applyProgressChange,
  canComplete,
  findItemToContinue,
  findNextItem,
  getCourseFraction,
} from '../progress';

const ITEMS = [{ id: 'first' }, { id: 'second', proOnly: true }, { id: 'third' }];

test('a change without a position keeps the saved one', () => {
  expect(applyProgressChange({ positionSec: 312 }, {}).positionSec).toBe(312);
});

test('a change adds its ranges to the saved ones', () => {
  const progress = applyProgressChange({ watchedRanges: [0, 10] }, { watchedRanges: [10, 20] });

  expect(progress.watchedRanges).toEqual([0, 20]);
});

test('an item that was finished without Pro can be finished again with Pro', () => {
  const progress = applyProgressChange(null, { completed: true, isPro: false });

  expect([canComplete(progress, false), canComplete(progress, true)]).toEqual([false, true]);
});

test('the fraction of a course counts seconds of a video and slides of a deck', () => {
  const items = [
    { id: 'video', type: 'video', durationSec: 100 },
    { id: 'deck', type: 'deck', slideCount: 4 },
  ];
  const progressById = { video: { watchedRanges: [0, 25] }, deck: { watchedRanges: [0, 3] } };

  expect(getCourseFraction(items, progressById)).toBe(0.5);
});

describe('findItemToContinue', () => {
  test('returns the first item when there is no progress', () => {
    expect(findItemToContinue(ITEMS, {}).id).toBe('first');
  });

  test('returns the most recently used item', () => {
    expect(findItemToContinue(ITEMS, { first: { updatedAt: 1 }, third: { updatedAt: 2 } }).id).toBe('third');
  });

  test('skips completed and unavailable items', () => {
    const progressById = { first: { updatedAt: 1, completed: true } };

    expect(findItemToContinue(ITEMS, progressById, (item) => !item.proOnly).id).toBe('third');
  });

  test('wraps around to an earlier item after the last one', () => {
    expect(findItemToContinue(ITEMS, { third: { updatedAt: 1, completed: true } }).id).toBe('first');
  });

  test('returns undefined when every item is completed', () => {
    expect(findItemToContinue([ITEMS[0]], { first: { completed: true } })).toBeUndefined();
  });
});

describe('findNextItem', () => {
  test('skips a completed item', () => {
    expect(findNextItem(ITEMS, { second: { completed: true } }, 'first').id).toBe('third');
  });

  test('returns the following item when every later one is completed', () => {
    const progressById = { second: { completed: true }, third: { completed: true } };

    expect(findNextItem(ITEMS, progressById, 'first').id).toBe('second');
  });

  test('returns undefined after the last item', () => {
    expect(findNextItem(ITEMS, {}, 'third')).toBeUndefined();
  });
});
