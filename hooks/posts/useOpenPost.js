import { useNavigation } from '@react-navigation/native';

import { useMember } from '../../context/AccountContext';
import { isLockedFor } from '../../services/posts/postFilters';

/** `openPost` opens the post, or the paywall when it is locked for the member. */
export function useOpenPost(post) {
  const navigation = useNavigation();
  const isLocked = isLockedFor(useMember(), post) && post.status === 'visible';

  function openPost() {
    if (isLocked) navigation.navigate('Paywall');
    else navigation.navigate('PostDetail', { postId: post.id });
  }

  return { isLocked, openPost };
}
