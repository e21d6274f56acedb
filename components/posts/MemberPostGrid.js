import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import EmptyState from '../ui/EmptyState';
import EmptyFeed from './EmptyFeed';
import PostGrid from './PostGrid';

export default function MemberPostGrid({ userId, ...listProps }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const filter = useMemo(() => ({ authorId: userId }), [userId]);
  const emptyState =
    userId === uid ? (
      <EmptyFeed title={t('posts.grid.ownEmptyTitle')} />
    ) : (
      <EmptyState title={t('posts.grid.memberEmptyTitle')} />
    );

  return <PostGrid filter={filter} emptyState={emptyState} {...listProps} />;
}
