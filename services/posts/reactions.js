import { SECOND_MS } from '../../functions/shared/time';
import { addSavedPost, removeSavedPost } from './postCache';

// A reaction is a like or a save, and its `type` is its outbox item's: 'setLike' or 'setSave'. Reactions
// stay out of the cached lists, because changing a list would re-render the screen around the button.

const SENT_REACTIONS_QUERY_KEY = ['sentReactions'];
export const SENT_REACTION_MAX_COUNT = 200;
/** A trigger counts each like, so a post fetched this soon after one may not include it. */
export const LIKE_COUNTER_DELAY_MS = 30 * SECOND_MS;

function getTargetKey(type, postId) {
  return `${type}:${postId}`;
}

/** Records a delivered reaction, for the copies of its post that were fetched before it. */
export function recordSentReaction(queryClient, type, reaction) {
  const targetKey = getTargetKey(type, reaction.postId);
  queryClient.setQueryData(SENT_REACTIONS_QUERY_KEY, (sentReactions = []) =>
    [
      { ...reaction, targetKey, sentAt: Date.now() },
      ...sentReactions.filter((sentReaction) => sentReaction.targetKey !== targetKey),
    ].slice(0, SENT_REACTION_MAX_COUNT),
  );
}

/** Returns the member's queued or delivered reaction to `post`, unless `post` already reflects it. */
function findNewerReaction({ outbox, queryClient }, type, post) {
  const targetKey = getTargetKey(type, post.id);
  const queuedItem = outbox.store
    .getState()
    .items.findLast((item) => item.targetKey === targetKey && item.status === 'pending');
  if (queuedItem) return queuedItem.payload;

  return queryClient
    .getQueryData(SENT_REACTIONS_QUERY_KEY)
    ?.find((sent) => sent.targetKey === targetKey && post.fetchedAt < sent.sentAt + LIKE_COUNTER_DELAY_MS);
}

export function getLikeState(account, post) {
  const like = findNewerReaction(account, 'setLike', post);
  return { isLiked: like?.isOn ?? post.isLiked, likeCount: like?.likeCount ?? post.likeCount };
}

export function getIsSaved(account, post) {
  return findNewerReaction(account, 'setSave', post)?.isOn ?? post.isSaved;
}

function enqueueReaction({ outbox }, type, payload) {
  return outbox.enqueueItem({ type, targetKey: getTargetKey(type, payload.postId), payload });
}

export function toggleLike(account, post) {
  const { isLiked, likeCount } = getLikeState(account, post);
  const nextLikeCount = Math.max(0, likeCount + (isLiked ? -1 : 1));
  return enqueueReaction(account, 'setLike', { postId: post.id, isOn: !isLiked, likeCount: nextLikeCount });
}

export async function toggleSave(account, post) {
  const isOn = !getIsSaved(account, post);
  await enqueueReaction(account, 'setSave', { postId: post.id, isOn });

  if (isOn) addSavedPost(account.queryClient, post);
  else removeSavedPost(account.queryClient, post.id);
}
