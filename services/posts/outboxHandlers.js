import { fetchDocument } from '../firebase/documents';
import { addCachedPost, getPostListQueryKey, removeSavedPost, updateCachedPost } from './postCache';
import { SAVED_FILTER } from './postFilters';
import { addReactions } from './postQueries';
import { createPost, setRelation, updatePost, withdrawPost } from './postWrites';
import { recordSentReaction } from './reactions';
import { FOLLOWS_QUERY_KEY, applyFollow } from './spaces';

/** The payload is `{ isOn }` with the id of the target under `targetField`. */
function createToggleHandler(collectionName, targetField, onSent) {
  return {
    keepsLastOnly: true,
    isBackground: true,
    sendItem({ firebase, uid, payload }) {
      const target = { [targetField]: payload[targetField] };
      return setRelation(firebase, { collectionName, userId: uid, target, isOn: payload.isOn });
    },
    onSent,
  };
}

export default {
  createPost: {
    async sendItem({ firebase, uid, payload, media }) {
      await createPost(firebase, uid, { ...payload, images: media });
      return fetchDocument(firebase.firestore, 'posts', payload.postId);
    },
    onSent: ({ queryClient, result }) => addCachedPost(queryClient, addReactions(result)),
  },

  updatePost: {
    async sendItem({ firebase, payload: { keepsImages, ...changes }, media }) {
      await updatePost(firebase, { ...changes, images: keepsImages ? null : media });
      return fetchDocument(firebase.firestore, 'posts', changes.postId);
    },
    onSent: ({ queryClient, result }) => updateCachedPost(queryClient, result.id, result),
  },

  withdrawPost: {
    isBackground: true,
    sendItem: ({ firebase, payload }) => withdrawPost(firebase, payload.postId),
    onSent: ({ queryClient, payload }) =>
      updateCachedPost(queryClient, payload.postId, { status: 'deleted' }),
  },

  setLike: createToggleHandler('likes', 'postId', ({ queryClient, payload }) =>
    recordSentReaction(queryClient, 'setLike', payload),
  ),

  setSave: createToggleHandler('saves', 'postId', ({ queryClient, payload }) => {
    recordSentReaction(queryClient, 'setSave', payload);
    // The saved list may have refreshed while this item was waiting.
    if (payload.isOn) queryClient.invalidateQueries({ queryKey: getPostListQueryKey(SAVED_FILTER) });
    else removeSavedPost(queryClient, payload.postId);
  }),

  setFollow: createToggleHandler('follows', 'spaceId', ({ queryClient, payload }) =>
    queryClient.setQueryData(FOLLOWS_QUERY_KEY, (spaceIds) => spaceIds && applyFollow(spaceIds, payload)),
  ),
};
