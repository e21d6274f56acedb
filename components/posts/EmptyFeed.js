import { useTranslation } from 'react-i18next';

import { useComposeAction } from '../../hooks/posts/useComposeAction';
import EmptyState from '../ui/EmptyState';

/** Invites a first post, in `space` when there is one. Other props go to EmptyState. */
export default function EmptyFeed({ space, ...props }) {
  const { t } = useTranslation();
  const action = useComposeAction(space);

  return (
    <EmptyState
      title={t('posts.feed.emptyTitle')}
      message={t('posts.feed.emptyMessage')}
      action={action}
      {...props}
    />
  );
}
