import { QueryClient } from '@tanstack/react-query';

import {
  LIKE_COUNTER_DELAY_MS,
  SENT_REACTION_MAX_COUNT,
  getIsSaved,
  getLikeState,
  recordSentReaction,
  toggleLike,
  toggleSave,
} from '../reactions';

let account;
let queuedItems;

beforeEach(() => {
  queuedItems = [];
  account = {
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    outbox: {
      store: { getState: () => ({ items: queuedItems }) },
      enqueueItem: async (item) => queuedItems.push({ ...item, status: 'pending' }),
    },
  };
});

function buildPost(fields) {
  return { id: 'post', likeCount: 5, isLiked: false, isSaved: false, fetchedAt: Date.now(), ...fields };
}

function deliverQueuedItems() {
  queuedItems.splice(0).forEach((item) => recordSentReaction(account.queryClient, item.type, item.payload));
}

test('a queued like shows at once', async () => {
  await toggleLike(account, buildPost());

  expect(getLikeState(account, buildPost())).toEqual({ isLiked: true, likeCount: 6 });
});

test('a second tap undoes a queued like', async () => {
  await toggleLike(account, buildPost());
  await toggleLike(account, buildPost());

  expect(getLikeState(account, buildPost())).toEqual({ isLiked: false, likeCount: 5 });
});

test('a refused like rolls back', async () => {
  await toggleLike(account, buildPost());

  queuedItems[0].status = 'refused';

  expect(getLikeState(account, buildPost())).toEqual({ isLiked: false, likeCount: 5 });
});

test('a delivered like stays counted on a post fetched before the counter was updated', async () => {
  await toggleLike(account, buildPost());
  deliverQueuedItems();

  expect(getLikeState(account, buildPost({ isLiked: true }))).toEqual({ isLiked: true, likeCount: 6 });
});

test('a post fetched after the counter delay replaces the delivered like', async () => {
  await toggleLike(account, buildPost());
  deliverQueuedItems();

  const laterPost = buildPost({ likeCount: 9, fetchedAt: Date.now() + LIKE_COUNTER_DELAY_MS });

  expect(getLikeState(account, laterPost)).toEqual({ isLiked: false, likeCount: 9 });
});

test('undoing a like that was never counted stops at zero', async () => {
  const post = buildPost({ isLiked: true, likeCount: 0 });

  await toggleLike(account, post);

  expect(getLikeState(account, post).likeCount).toBe(0);
});

test('a save does not change the like of the same post', async () => {
  await toggleSave(account, buildPost());

  expect(getIsSaved(account, buildPost())).toBe(true);
  expect(getLikeState(account, buildPost()).isLiked).toBe(false);
});

test('only the most recent delivered reactions are kept', async () => {
  const posts = Array.from({ length: SENT_REACTION_MAX_COUNT + 1 }, (_, index) =>
    buildPost({ id: `${index}` }),
  );

  await Promise.all(posts.map((post) => toggleLike(account, post)));
  deliverQueuedItems();

  expect(posts.filter((post) => !getLikeState(account, post).isLiked)).toEqual([posts[0]]);
});
