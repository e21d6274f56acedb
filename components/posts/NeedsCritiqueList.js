import { useTranslation } from 'react-i18next';

import { usePostList } from '../../hooks/posts/usePostList';
import { NEEDS_CRITIQUE_FILTER } from '../../services/posts/postFilters';
import EmptyState from '../ui/EmptyState';
import PostList from './PostList';

/** Work that nobody has critiqued yet, oldest first. */
export default function NeedsCritiqueList({ header }) {
  const { t } = useTranslation();
  const { query, posts } = usePostList(NEEDS_CRITIQUE_FILTER);

  return (
    <PostList
      query={query}
      posts={posts}
      header={header}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          color="success"
          title={t('posts.needsCritique.emptyTitle')}
          message={t('posts.needsCritique.emptyMessage')}
        />
      }
    />
  );
}
