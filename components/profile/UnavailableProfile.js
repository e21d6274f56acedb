import { useTranslation } from 'react-i18next';

import { useBlocking } from '../../hooks/safety/useBlocking';
import EmptyState from '../ui/EmptyState';
import UnavailableState from '../ui/UnavailableState';

/** Replaces a hidden or deleted profile. It never tells the viewer that `userId` has blocked them. */
export default function UnavailableProfile({ userId }) {
  const { t } = useTranslation();
  const { isBlocked, toggleBlock } = useBlocking();

  if (isBlocked(userId)) {
    return (
      <EmptyState
        icon="ban-outline"
        title={t('profile.blocked.title')}
        message={t('profile.blocked.message')}
        action={{
          variant: 'secondary',
          label: t('profile.blocked.unblock'),
          onPress: () => toggleBlock(userId),
        }}
      />
    );
  }
  return (
    <UnavailableState
      icon="person-outline"
      title={t('profile.unavailable')}
      message={t('profile.unavailableMessage')}
    />
  );
}
