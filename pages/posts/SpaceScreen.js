import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ComposeButton from '../../components/posts/ComposeButton';
import EmptyFeed from '../../components/posts/EmptyFeed';
import FollowButton from '../../components/posts/FollowButton';
import { FEED_ROW_STYLE } from '../../components/posts/PostCard';
import PostFeed from '../../components/posts/PostFeed';
import PostFeedSkeleton from '../../components/posts/PostFeedSkeleton';
import Banner from '../../components/ui/Banner';
import EmptyState from '../../components/ui/EmptyState';
import LockedState from '../../components/ui/LockedState';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import Screen from '../../components/ui/Screen';
import UserText from '../../components/ui/UserText';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useSpace, useSpaces } from '../../hooks/posts/useSpaces';

export default function SpaceScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const member = useMember();
  const insets = useSafeAreaInsets();
  const { getLocalizedText } = useLocale();
  const spacesQuery = useSpaces();
  const space = useSpace(spaceId);
  const filter = useMemo(() => ({ spaceIds: [spaceId] }), [spaceId]);

  if (!space) {
    return (
      <Screen title="">
        {spacesQuery.data ? (
          <EmptyState icon="compass-outline" title={t('refusals.notFound')} />
        ) : (
          <QueryPlaceholder query={spacesQuery} skeleton={<PostFeedSkeleton />} />
        )}
      </Screen>
    );
  }

  const upgradeAction = { label: t('states.upgrade'), onPress: () => navigation.navigate('Paywall') };
  const feedParts = canAccess(member, space)
    ? {
        emptyState: <EmptyFeed spaceId={spaceId} />,
        composeButton: <ComposeButton spaceId={spaceId} bottomInset={insets.bottom} />,
      }
    : {
        header: (
          <Banner
            icon="lock-closed"
            color="pro"
            message={t('posts.space.locked')}
            action={upgradeAction}
            style={FEED_ROW_STYLE}
          />
        ),
        emptyState: <LockedState title={t('posts.grid.memberEmptyTitle')} />,
        composeButton: (
          <ComposeButton icon="lock-closed" bottomInset={insets.bottom} onPress={upgradeAction.onPress} />
        ),
      };

  return (
    <Screen
      isCurved
      title={getLocalizedText(space, 'name')}
      actions={<FollowButton spaceId={spaceId} />}
      headerContent={
        <UserText color="secondary" numberOfLines={4} containerStyle={styles.description}>
          {getLocalizedText(space, 'desc')}
        </UserText>
      }
    >
      <PostFeed key={spaceId} filter={filter} {...feedParts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
