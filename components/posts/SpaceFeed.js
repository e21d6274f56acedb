import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '../../context/AccountContext';
import { canAccess } from '../../functions/shared/entitlement';
import Banner from '../ui/Banner';
import { FEED_ROW_STYLE } from './PostCard';
import PostFeed from './PostFeed';

function UpgradeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      icon="lock-closed"
      color="pro"
      message={t('posts.space.locked')}
      action={{ label: t('states.upgrade'), onPress: () => navigation.navigate('Paywall') }}
      style={FEED_ROW_STYLE}
    />
  );
}

export default function SpaceFeed({ space }) {
  const member = useMember();
  const insets = useSafeAreaInsets();
  const filter = useMemo(() => ({ spaceIds: [space.id] }), [space.id]);

  return (
    <PostFeed
      filter={filter}
      space={space}
      header={!canAccess(member, space) && <UpgradeBanner />}
      bottomInset={insets.bottom}
    />
  );
}
