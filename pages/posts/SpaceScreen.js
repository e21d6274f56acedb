import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FollowButton from '../../components/posts/FollowButton';
import PostFeedSkeleton from '../../components/posts/PostFeedSkeleton';
import SpaceFeed from '../../components/posts/SpaceFeed';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import Screen from '../../components/ui/Screen';
import UnavailableState from '../../components/ui/UnavailableState';
import UserText from '../../components/ui/UserText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSpaceQuery } from '../../hooks/posts/useSpaces';

export default function SpaceScreen({ route }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  const { query: spacesQuery, space } = useSpaceQuery(route.params.spaceId);

  if (!space) {
    return (
      <Screen isCurved title="">
        {spacesQuery.data ? (
          <UnavailableState icon="compass-outline" title={t('posts.space.unavailable')} />
        ) : (
          <QueryPlaceholder query={spacesQuery} skeleton={<PostFeedSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      isCurved
      title={getLocalizedText(space, 'name')}
      actions={<FollowButton spaceId={space.id} />}
      headerContent={
        <UserText
          color="secondary"
          numberOfLines={4}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          containerStyle={styles.description}
        >
          {getLocalizedText(space, 'desc')}
        </UserText>
      }
    >
      <SpaceFeed key={space.id} space={space} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
