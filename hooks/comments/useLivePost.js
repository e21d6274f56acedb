import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { subscribeToPost } from '../../services/comments/subscribeToPost';
import { updateCachedPost } from '../../services/posts/postCache';
import { usePost } from '../posts/usePost';

/** As usePost, but the post's counts, versions and status follow the server while the screen has focus. */
export function useLivePost(postId) {
  const { firestore } = useServices().firebase;
  const { queryClient } = useAccount();
  // An open listener answers fetches too, so it restarts to have the rules check a lapsed member again.
  const { isPro } = useMember();
  const postQuery = usePost(postId);
  const isFocused = useIsFocused();
  const post = postQuery.data;
  // Listening starts after each fetch, whose result could be older than a change that arrived meanwhile.
  const isListening = isFocused && !postQuery.isFetching && post?.status === 'visible' && !post.isLocked;

  useEffect(() => {
    if (!isListening) return undefined;
    return subscribeToPost(firestore, postId, (fields) => updateCachedPost(queryClient, postId, fields));
  }, [isListening, isPro, firestore, queryClient, postId]);

  return postQuery;
}
