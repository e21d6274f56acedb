import { doc } from 'firebase/firestore';

import { subscribeToDocument } from '../firebase/documents';

/** Reports the post's fields as they change, except `likeCount`: the Like button keeps its own count. */
export function subscribeToPost(firestore, postId, onChange) {
  function handlePost(post) {
    if (!post) return;
    const { likeCount, ...fields } = post;
    onChange(fields);
  }

  // The listener only refreshes the post. The next fetch reports a loss of access.
  return subscribeToDocument(doc(firestore, 'posts', postId), handlePost, () => {});
}
