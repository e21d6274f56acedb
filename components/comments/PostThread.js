import { ThreadContext } from '../../context/ThreadContext';
import { usePostThread } from '../../hooks/comments/usePostThread';
import PostScreenFrame from './PostScreenFrame';
import ThreadFooter from './ThreadFooter';
import ThreadList from './ThreadList';

/** A readable post with its critique. */
export default function PostThread({ post, onRefreshPost }) {
  const thread = usePostThread(post);

  return (
    <ThreadContext value={thread.contextValue}>
      <PostScreenFrame hasMenu post={post} footer={<ThreadFooter post={post} thread={thread} />}>
        <ThreadList post={post} thread={thread} onRefreshPost={onRefreshPost} />
      </PostScreenFrame>
    </ThreadContext>
  );
}
