import { PAGE_SIZE } from '../../functions/shared/limits';
import { mapPageItems } from '../../utils/pagedData';

/** `parts` name one of the post's lists. Without them, the key matches every list. */
export function getCommentsKey(postId, ...parts) {
  return ['comments', postId, ...parts];
}

export function refreshComments(queryClient, postId) {
  return queryClient.invalidateQueries({ queryKey: getCommentsKey(postId) });
}

/** Shows a changed `comment` in every list that holds it. */
export function replaceCachedComment(queryClient, comment) {
  const replaceComment = (comments) => comments.map((other) => (other.id === comment.id ? comment : other));

  queryClient.setQueriesData({ queryKey: getCommentsKey(comment.postId) }, (data) =>
    Array.isArray(data) ? replaceComment(data) : mapPageItems(data, replaceComment),
  );
  // A request that started before the change would otherwise bring the old comment back.
  refreshComments(queryClient, comment.postId);
}

/** A new comment belongs on the last page, which may not be loaded, so it has a list of its own. */
export function addSentComment(queryClient, comment) {
  queryClient.setQueryData(getCommentsKey(comment.postId, 'sent'), (comments = []) =>
    [...comments, comment].slice(-PAGE_SIZE),
  );
}
