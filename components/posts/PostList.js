import PagedList from '../ui/PagedList';
import PostCard from './PostCard';
import PostFeedSkeleton from './PostFeedSkeleton';

const renderPost = ({ item }) => <PostCard post={item} />;
// A recycled row is cheapest to update when it keeps its layout.
const getPostLayout = (post) => (post.imageUrls?.length > 0 ? 'images' : 'text');

/** Shows the result of usePostList as cards. Other props go to PagedList. */
export default function PostList({ query, posts, ...listProps }) {
  return (
    <PagedList
      testID="post-list"
      query={query}
      items={posts}
      renderItem={renderPost}
      getItemType={getPostLayout}
      skeleton={<PostFeedSkeleton />}
      {...listProps}
    />
  );
}
