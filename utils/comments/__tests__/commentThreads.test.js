import { buildThreadRows, getThreadPins, mergeComments } from '../commentThreads';

const PIN = { imageIndex: 0, x: 0.2, y: 0.8, number: 1 };

function buildComment(id, fields) {
  return { id, parentId: null, status: 'visible', body: id, version: 1, pin: null, createdAt: 0, ...fields };
}

function buildRows(comments, hiddenIds = []) {
  return buildThreadRows(comments, ({ id }) => hiddenIds.includes(id));
}

function describeRows(comments, hiddenIds) {
  return buildRows(comments, hiddenIds).map(({ id, type, reason }) => `${id}:${reason ?? type}`);
}

describe('mergeComments', () => {
  test('orders the comments of every list by age', () => {
    const [older, newer] = [buildComment('a', { createdAt: 1 }), buildComment('b', { createdAt: 2 })];

    expect(mergeComments([[newer], [older]])).toEqual([older, newer]);
  });

  test('takes a repeated id from the earlier list', () => {
    const removedComment = buildComment('a', { status: 'removed' });

    expect(mergeComments([[removedComment], [buildComment('a')]])).toEqual([removedComment]);
  });
});

describe('buildThreadRows', () => {
  const reply = buildComment('r', { parentId: 'a' });

  test('a late reply follows its parent', () => {
    expect(describeRows([buildComment('a'), buildComment('b'), reply])).toEqual([
      'a:comment',
      'r:reply',
      'b:comment',
    ]);
  });

  test('a deleted comment without replies is left out', () => {
    expect(describeRows([buildComment('a', { status: 'deleted' })])).toEqual([]);
  });

  test('a deleted comment with replies becomes a notice', () => {
    expect(describeRows([buildComment('a', { status: 'deleted' }), reply])).toEqual(['a:deleted', 'r:reply']);
  });

  test('a removed comment is a notice even without replies', () => {
    expect(describeRows([buildComment('a', { status: 'removed' })])).toEqual(['a:removed']);
  });

  test('a hidden comment keeps the replies of others', () => {
    expect(describeRows([buildComment('a'), reply], ['a'])).toEqual(['a:hidden', 'r:reply']);
  });

  test('a thread whose comments are all hidden is left out', () => {
    expect(describeRows([buildComment('a'), reply], ['a', 'r'])).toEqual([]);
  });

  test('a reply whose parent is not loaded still shows', () => {
    expect(describeRows([reply])).toEqual(['r:comment']);
  });
});

describe('getThreadPins', () => {
  test("a pin carries its comment's id and text", () => {
    expect(getThreadPins(buildRows([buildComment('a', { pin: PIN })]), 1)).toEqual([
      { ...PIN, id: 'a', note: 'a' },
    ]);
  });

  test('a hidden comment has no pin', () => {
    expect(getThreadPins(buildRows([buildComment('a', { pin: PIN })], ['a']), 1)).toEqual([]);
  });

  test('a refused comment has no pin', () => {
    const comment = buildComment('a', { pin: PIN, outboxItem: { status: 'refused' } });

    expect(getThreadPins(buildRows([comment]), 1)).toEqual([]);
  });

  test('a pin shows only on its own version', () => {
    expect(getThreadPins(buildRows([buildComment('a', { pin: PIN })]), 2)).toEqual([]);
  });
});
