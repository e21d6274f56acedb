import { collection, query, where } from 'firebase/firestore';

import {
  fetchDocument,
  fetchDocuments,
  fetchDocumentsById,
  fetchPage,
  subscribeToPage,
} from '../firebase/documents';
import { getErrorReason } from '../firebase/errors';
import { prefetchProfiles } from '../members/profileQueries';
import { getFilterConditions, isLockedFor } from './postFilters';

// `reader` is `{ firestore, account, isPro }`. Each fetched post gains the reader's `isLiked` and `isSaved`,
// and `fetchedAt`, the phone's time.

/** Rules let only Pro members list the posts of others. A preview has every field that a card shows. */
function getCollectionName({ account, isPro }, filter) {
  return isPro || filter.authorId === account.uid ? 'posts' : 'postPreviews';
}

function createListQuery(reader, filter) {
  const conditions = getFilterConditions(filter).map((condition) => where(...condition));
  return query(collection(reader.firestore, getCollectionName(reader, filter)), ...conditions);
}

function createOwnDocumentsQuery({ firestore, account }, collectionName, ...conditions) {
  return query(collection(firestore, collectionName), where('userId', '==', account.uid), ...conditions);
}

/** Returns those of `postIds` that the reader has in `collectionName`: 'likes' or 'saves'. */
async function fetchReactedPostIds(reader, collectionName, postIds) {
  if (postIds.length === 0) return [];

  const reactionsQuery = createOwnDocumentsQuery(reader, collectionName, where('postId', 'in', postIds));
  return (await fetchDocuments(reactionsQuery)).map((reaction) => reaction.postId);
}

function prefetchAuthors({ account }, posts) {
  const authorIds = posts.map((post) => post.authorId);
  return prefetchProfiles(account, authorIds);
}

export function addReactions(post, { likedPostIds = [], savedPostIds = [] } = {}) {
  // Search tokens would be a large share of the stored feed.
  const { searchTokens, ...fields } = post;
  return {
    ...fields,
    isLiked: likedPostIds.includes(post.id),
    isSaved: savedPostIds.includes(post.id),
    fetchedAt: Date.now(),
  };
}

/** Takes one round trip: the likes, the saves and the authors load together. */
async function hydratePosts(reader, posts) {
  const postIds = posts.map((post) => post.id);
  const [likedPostIds, savedPostIds] = await Promise.all([
    fetchReactedPostIds(reader, 'likes', postIds),
    fetchReactedPostIds(reader, 'saves', postIds),
    prefetchAuthors(reader, posts),
  ]);
  return posts.map((post) => addReactions(post, { likedPostIds, savedPostIds }));
}

async function fetchSavedPostsPage(reader, filter, cursor) {
  const page = await fetchPage(createOwnDocumentsQuery(reader, 'saves'), { orderField: 'createdAt', cursor });
  const savedPostIds = page.items.map((save) => save.postId);
  const [documents, likedPostIds] = await Promise.all([
    fetchDocumentsById(reader.firestore, getCollectionName(reader, filter), savedPostIds),
    fetchReactedPostIds(reader, 'likes', savedPostIds),
  ]);
  const posts = documents.filter(Boolean);

  // The grid shows no authors, so it does not wait. A saved post needs its author when opened offline.
  prefetchAuthors(reader, posts);
  return { ...page, items: posts.map((post) => addReactions(post, { likedPostIds, savedPostIds })) };
}

/** Returns `{ items, nextCursor }` in two round trips. Work that needs critique comes oldest first. */
export async function fetchPostsPage(reader, filter, cursor) {
  if (filter.isSaved) return fetchSavedPostsPage(reader, filter, cursor);
  if (filter.spaceIds?.length === 0) return { items: [], nextCursor: null };

  const direction = filter.needsCritique ? 'asc' : 'desc';
  const page = await fetchPage(createListQuery(reader, filter), {
    orderField: 'createdAt',
    direction,
    cursor,
  });
  return { ...page, items: await hydratePosts(reader, page.items) };
}

async function fetchPostOrPreview(firestore, postId) {
  try {
    return await fetchDocument(firestore, 'posts', postId);
  } catch (error) {
    if (getErrorReason(error) !== 'forbidden') throw error;
    const preview = await fetchDocument(firestore, 'postPreviews', postId);
    return preview && { ...preview, isLocked: true };
  }
}

/** Returns the post, its preview with `isLocked` when the gate refuses it, or null when it does not exist. */
export async function fetchPost(reader, postId) {
  const { firestore, account, isPro } = reader;
  const [readablePost, preview] = await Promise.all([
    fetchPostOrPreview(firestore, postId),
    !isPro && fetchDocument(firestore, 'postPreviews', postId),
  ]);
  // The server's clock can lag behind the phone's, and what it serves just after a lapse would stay cached.
  const post = preview && isLockedFor({ id: account.uid, isPro }, preview) ? preview : readablePost;
  if (!post) return null;

  const [hydratedPost] = await hydratePosts(reader, [{ isLocked: false, ...post }]);
  return hydratedPost;
}

/**
 * Reports null, and then `{ id, authorId, createdAt }` of the first post of `filter` after `afterMs` that
 * `isPostHidden` does not match. It stops there, because each like of that post would cost a read.
 */
export function subscribeToNewerPost(reader, { filter, afterMs, isPostHidden }, onData, onError) {
  const newerQuery = query(
    createListQuery(reader, filter),
    // `createdAt` has microseconds, so the bound is the millisecond after `afterMs`.
    where('createdAt', '>=', new Date(Math.floor(afterMs) + 1)),
  );

  function handlePage({ items: [post] }) {
    if (!post || isPostHidden(post)) return onData(null);

    unsubscribe();
    onData({ id: post.id, authorId: post.authorId, createdAt: post.createdAt });
  }

  const unsubscribe = subscribeToPage(
    newerQuery,
    { orderField: 'createdAt', pageSize: 1 },
    handlePage,
    onError,
  );
  return unsubscribe;
}
