import { useTranslation } from 'react-i18next';

import { SAVED_FILTER } from '../../services/posts/postFilters';
import EmptyState from '../ui/EmptyState';
import PostGrid from './PostGrid';

export default function SavedPostGrid(listProps) {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t('posts.grid.savedEmptyTitle')}
      message={t('posts.grid.savedEmptyMessage')}
    />
  );

  return <PostGrid filter={SAVED_FILTER} emptyState={emptyState} {...listProps} />;
}
