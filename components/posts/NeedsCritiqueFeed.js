import { useTranslation } from 'react-i18next';

import { NEEDS_CRITIQUE_FILTER } from '../../services/posts/postFilters';
import Text from '../ui/Text';
import EmptyFeed from './EmptyFeed';
import { FEED_ROW_STYLE } from './PostCard';
import PostFeed from './PostFeed';

/** NeedsCritiqueList as a feed of Home, with unsent posts and the Compose button. */
export default function NeedsCritiqueFeed() {
  const { t } = useTranslation();

  return (
    <PostFeed
      filter={NEEDS_CRITIQUE_FILTER}
      header={
        <Text variant="caption" color="muted" style={FEED_ROW_STYLE}>
          {t('posts.needsCritique.hint')}
        </Text>
      }
      emptyState={
        <EmptyFeed
          title={t('posts.needsCritique.emptyTitle')}
          message={t('posts.needsCritique.emptyMessage')}
        />
      }
    />
  );
}
