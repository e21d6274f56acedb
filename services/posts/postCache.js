import { NEEDS_CRITIQUE_FILTER, SAVED_FILTER, matchesFilter } from './postFilters';

const POST_LIST_KEY = 'postList';
const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function getPostQueryKey(postId) {
  return ['post', postId];
}

export function getPostListQueryKey(filter) {
  return [POST_LIST_KEY, filter];
}

function getLoadedLists(queryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [POST_LIST_KEY] })
    .filter((listQuery) => listQuery.state.data);
}

function findPost(listQuery, postId) {
  return listQuery.state.data.pages.flatMap((page) => page.items).find((post) => post.id === postId);
}

/** Keeps the list's `dataUpdatedAt`, so that a local change does not postpone its next refetch. */
function updateList(queryClient, queryKey, updateItems) {
  const { data = EMPTY_LIST, dataUpdatedAt, isInvalidated } = queryClient.getQueryState(queryKey) ?? {};
  const pages = data.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) }));

  queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt || Date.now() });
  if (isInvalidated || !dataUpdatedAt) {
    queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

function prependToList(queryClient, queryKey, post) {
  updateList(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== post.id);
    return pageIndex === 0 ? [post, ...otherItems] : otherItems;
  });
}

/** Returns the most recently fetched full copy of the post in any cached list, or undefined. */
export function findListedPost(queryClient, postId) {
  return getLoadedLists(queryClient)
    .map((listQuery) => findPost(listQuery, postId))
    .filter((post) => post && !post.isLocked)
    .sort((first, second) => second.fetchedAt - first.fetchedAt)[0];
}

/** Merges `changes`, or the result of `changes(post)`, into every cached copy of the post. */
export function updateCachedPost(queryClient, postId, changes) {
  const applyChanges = (post) => ({ ...post, ...(typeof changes === 'function' ? changes(post) : changes) });

  queryClient.setQueryData(getPostQueryKey(postId), (post) => (post ? applyChanges(post) : undefined));
  for (const listQuery of getLoadedLists(queryClient)) {
    if (!findPost(listQuery, postId)) continue;
    updateList(queryClient, listQuery.queryKey, (items) =>
      items.map((post) => (post.id === postId ? applyChanges(post) : post)),
    );
  }
}

/** Prepends the member's new post to each cached list that it belongs to. */
export function addCachedPost(queryClient, post) {
  for (const { queryKey } of getLoadedLists(queryClient)) {
    const [, filter] = queryKey;
    if (!filter.isSaved && !filter.needsCritique && matchesFilter(post, filter)) {
      prependToList(queryClient, queryKey, post);
    }
  }
  // This list is oldest first, so the post belongs on a page that may not be loaded.
  queryClient.invalidateQueries({ queryKey: getPostListQueryKey(NEEDS_CRITIQUE_FILTER) });
}

/** Creates the saved list when it has never loaded, so that the post reads offline from now on. */
export function addSavedPost(queryClient, post) {
  prependToList(queryClient, getPostListQueryKey(SAVED_FILTER), post);
}

export function removeSavedPost(queryClient, postId) {
  const queryKey = getPostListQueryKey(SAVED_FILTER);
  if (!queryClient.getQueryData(queryKey)) return;
  updateList(queryClient, queryKey, (items) => items.filter((post) => post.id !== postId));
}
