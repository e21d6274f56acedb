import { callFunction } from '../firebase/callFunction';
import { fetchDocument } from '../firebase/documents';
import { updateCachedPost } from '../posts/postCache';
import { addSentComment, replaceCachedComment } from './commentCache';

export default {
  savePostComment: {
    // `threadId` only positions the unsent reply on screen; the server derives it from `parentId`.
    sendItem: ({ id, payload: { threadId, ...fields }, firebase }) =>
      callFunction(firebase.functions, 'savePostComment', { ...fields, commentId: id }),
    onSent: ({ queryClient, result }) => addSentComment(queryClient, result),
  },

  setCommentHelpful: {
    keepsLastOnly: true,
    isBackground: true,
    sendItem: ({ payload, firebase }) => callFunction(firebase.functions, 'setCommentHelpful', payload),
    onSent: ({ queryClient, result }) => replaceCachedComment(queryClient, result),
  },

  addPostVersion: {
    async sendItem({ payload, media, firebase }) {
      await callFunction(firebase.functions, 'addPostVersion', { ...payload, images: media });
      return fetchDocument(firebase.firestore, 'posts', payload.postId);
    },
    onSent: ({ queryClient, result }) => updateCachedPost(queryClient, result.id, result),
  },
};
