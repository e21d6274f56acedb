import PostScreenFrame from '../../components/comments/PostScreenFrame';
import PostThread from '../../components/comments/PostThread';
import UnavailablePost from '../../components/comments/UnavailablePost';
import { useLivePost } from '../../hooks/comments/useLivePost';
import { useUnavailableReason } from '../../hooks/comments/useUnavailableReason';

export default function PostDetailScreen({ route }) {
  const { postId, commentId } = route.params;
  const postQuery = useLivePost(postId);
  const post = postQuery.data;
  const unavailableReason = useUnavailableReason(post);

  if (unavailableReason) {
    return (
      <PostScreenFrame post={post} hasMenu={unavailableReason === 'locked'}>
        <UnavailablePost postId={postId} postQuery={postQuery} reason={unavailableReason} />
      </PostScreenFrame>
    );
  }
  // A link that arrives while this screen is on top only changes its params.
  return <PostThread key={`${postId}:${commentId}`} post={post} onRefreshPost={postQuery.refetch} />;
}
