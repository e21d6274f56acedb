import { appendPage, mergeFirstPage, replaceItems } from '../livePages';

/** Returns the items from `newest` down to `oldest`. The page that holds item 1 is the last. */
function buildPage(newest, oldest) {
  const items = Array.from({ length: newest - oldest + 1 }, (_, index) => ({
    id: `m${newest - index}`,
    sequence: newest - index,
  }));
  return { items, nextCursor: oldest > 1 ? oldest : null };
}

test('an item that drops out of the first page stays in the list', () => {
  expect(mergeFirstPage(buildPage(70, 41), buildPage(71, 42), 'sequence')).toEqual(buildPage(71, 41));
});

test('a first page that does not reach the list replaces it', () => {
  expect(mergeFirstPage(buildPage(10, 1), buildPage(70, 41), 'sequence')).toEqual(buildPage(70, 41));
});

test('an item that is gone from the first page leaves the list', () => {
  const firstPage = buildPage(70, 40);
  firstPage.items.splice(5, 1);

  const { items } = mergeFirstPage(buildPage(70, 11), firstPage, 'sequence');

  expect(items.map((item) => item.id)).not.toContain('m65');
});

test('an older item that moves to the top is listed once', () => {
  const firstPage = buildPage(9, 8);
  firstPage.items.unshift({ id: 'm2', sequence: 10 });

  const { items } = mergeFirstPage(buildPage(9, 1), firstPage, 'sequence');

  expect(items.filter((item) => item.id === 'm2')).toEqual([{ id: 'm2', sequence: 10 }]);
});

test('an unchanged item keeps its identity', () => {
  const list = buildPage(70, 41);

  expect(mergeFirstPage(list, buildPage(71, 42), 'sequence').items[1]).toBe(list.items[0]);
});

test('an older page adds only what the list lacks', () => {
  expect(appendPage(buildPage(70, 39), buildPage(40, 11))).toEqual(buildPage(70, 11));
});

test('a changed item replaces the one with its id', () => {
  const changedItem = { id: 'm2', sequence: 2, status: 'deleted' };

  expect(replaceItems(buildPage(3, 1), [changedItem]).items[1]).toEqual(changedItem);
});

test('a changed item that the list lacks is not added', () => {
  expect(replaceItems(buildPage(9, 5), [{ id: 'm2', sequence: 2 }])).toEqual(buildPage(9, 5));
});
