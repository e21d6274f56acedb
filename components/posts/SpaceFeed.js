import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '../../context/AccountContext';
import { canAccess } from '../../functions/shared/entitlement';
import UpgradeBanner from '../ui/UpgradeBanner';
import { FEED_ROW_STYLE } from './PostCard';
import PostFeed from './PostFeed';

export default function SpaceFeed({ space }) {
  const { t } = useTranslation();
  const member = useMember();
  const insets = useSafeAreaInsets();
  const filter = useMemo(() => ({ spaceIds: [space.id] }), [space.id]);

  return (
    <PostFeed
      filter={filter}
      space={space}
      header={
        !canAccess(member, space) && (
          <UpgradeBanner message={t('posts.space.locked')} style={FEED_ROW_STYLE} />
        )
      }
      bottomInset={insets.bottom}
    />
  );
}
