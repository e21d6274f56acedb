import { QueryClient } from '@tanstack/react-query';

import {
  addCachedPost,
  addSavedPost,
  findListedPost,
  getPostListQueryKey,
  getPostQueryKey,
  updateCachedPost,
} from '../postCache';
import { ALL_POSTS_FILTER, SAVED_FILTER } from '../postFilters';

const COLOUR_FILTER = { spaceIds: ['colour'] };
const LAYOUT_FILTER = { spaceIds: ['layout'] };

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function buildPost(id, fields) {
  return { id, spaceId: 'colour', status: 'visible', commentCount: 0, fetchedAt: 1, ...fields };
}

function setList(filter, items, options) {
  const data = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  queryClient.setQueryData(getPostListQueryKey(filter), data, options);
}

function getList(filter) {
  return queryClient.getQueryData(getPostListQueryKey(filter)).pages.flatMap((page) => page.items);
}

describe('updateCachedPost', () => {
  test('changes the post in every list and in its own query', () => {
    setList(ALL_POSTS_FILTER, [buildPost('a')]);
    setList(COLOUR_FILTER, [buildPost('a')]);
    queryClient.setQueryData(getPostQueryKey('a'), buildPost('a'));

    updateCachedPost(queryClient, 'a', (post) => ({ commentCount: post.commentCount + 1 }));

    const copies = [
      ...getList(ALL_POSTS_FILTER),
      ...getList(COLOUR_FILTER),
      queryClient.getQueryData(getPostQueryKey('a')),
    ];
    expect(copies.map((post) => post.commentCount)).toEqual([1, 1, 1]);
  });

  test('keeps the other rows identical, so that they do not re-render', () => {
    const otherPost = buildPost('b');
    setList(ALL_POSTS_FILTER, [buildPost('a'), otherPost]);

    updateCachedPost(queryClient, 'a', { commentCount: 1 });

    expect(getList(ALL_POSTS_FILTER)[1]).toBe(otherPost);
  });

  test('keeps a stale list stale', () => {
    const queryKey = getPostListQueryKey(ALL_POSTS_FILTER);
    setList(ALL_POSTS_FILTER, [buildPost('a')], { updatedAt: 1000 });
    queryClient.invalidateQueries({ queryKey });

    updateCachedPost(queryClient, 'a', { commentCount: 1 });

    expect(queryClient.getQueryState(queryKey)).toMatchObject({ dataUpdatedAt: 1000, isInvalidated: true });
  });
});

describe('addCachedPost', () => {
  test('prepends the post to the lists that it belongs to, and to no other', () => {
    [COLOUR_FILTER, LAYOUT_FILTER, SAVED_FILTER].forEach((filter) => setList(filter, [buildPost('old')]));

    addCachedPost(queryClient, buildPost('new'));

    const topIds = [COLOUR_FILTER, LAYOUT_FILTER, SAVED_FILTER].map((filter) => getList(filter)[0].id);
    expect(topIds).toEqual(['new', 'old', 'old']);
  });

  test('does not repeat a post that a refresh has already loaded', () => {
    setList(ALL_POSTS_FILTER, [buildPost('new')]);

    addCachedPost(queryClient, buildPost('new'));

    expect(getList(ALL_POSTS_FILTER)).toHaveLength(1);
  });
});

test('saving before the saved list has ever loaded creates an invalidated list', () => {
  addSavedPost(queryClient, buildPost('a'));

  expect(getList(SAVED_FILTER)).toEqual([buildPost('a')]);
  expect(queryClient.getQueryState(getPostListQueryKey(SAVED_FILTER)).isInvalidated).toBe(true);
});

test('findListedPost returns the newest copy that is not a locked preview', () => {
  setList(ALL_POSTS_FILTER, [buildPost('a', { fetchedAt: 1 })]);
  setList(COLOUR_FILTER, [buildPost('a', { fetchedAt: 2 })]);
  setList(SAVED_FILTER, [buildPost('a', { fetchedAt: 3, isLocked: true })]);

  expect(findListedPost(queryClient, 'a').fetchedAt).toBe(2);
});
