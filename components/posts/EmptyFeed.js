import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/EmptyState';

/** Invites a first post, in `spaceId` when there is one. Other props go to EmptyState. */
export default function EmptyFeed({ spaceId, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('posts.compose.newTitle'),
    icon: 'add',
    onPress: () => navigation.navigate('Compose', { spaceId }),
  };

  return (
    <EmptyState
      title={t('posts.feed.emptyTitle')}
      message={t('posts.feed.emptyMessage')}
      action={action}
      {...props}
    />
  );
}
