import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { getCommentsKey } from '../../services/comments/commentCache';
import { fetchCommentWithParent } from '../../services/comments/comments';

/** Returns the comment that an alert links to and its parent, wherever they are in the thread. */
export function useLinkedComments(postId, commentId) {
  const { firestore } = useServices().firebase;

  return useQuery({
    queryKey: getCommentsKey(postId, 'linked', commentId),
    queryFn: () => fetchCommentWithParent(firestore, { postId, commentId }),
    enabled: Boolean(commentId),
  }).data;
}
