import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { useBadges } from '../../hooks/achievements/useBadges';
import { groupBadges, selectFeaturedBadges } from '../../utils/achievements/badgeList';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import BadgeMedal from './BadgeMedal';

const SLOT_COUNT = 4;

function BadgeSlots({ badges, earnedBadges }) {
  const { getLocalizedText } = useLocale();

  return badges.map((badge) => (
    <View key={badge.id} style={styles.slot}>
      <BadgeMedal icon={badge.icon} isEarned={earnedBadges.includes(badge)} />
      <Text variant="caption" color="secondary" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {getLocalizedText(badge, 'name')}
      </Text>
    </View>
  ));
}

function SkeletonSlots() {
  return Array.from({ length: SLOT_COUNT }, (_, index) => (
    <View key={index} style={styles.slot}>
      <Skeleton width={44} height={44} radius={RADIUS.thumbnail} style={styles.medalSkeleton} />
      <Skeleton width={48} height={8} style={styles.nameSkeleton} />
    </View>
  ));
}

/** The latest badges of `profile` and, on the member's own, the next to earn. Opens the full list. */
export default function FeaturedBadges({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = profile.id === useAccount().uid;
  const badgesQuery = useBadges(profile.badgeIds);
  const { earnedBadges, remainingBadges } = groupBadges(badgesQuery.data ?? [], profile.badgeIds);
  const badges = selectFeaturedBadges(
    { earnedBadges, remainingBadges: isOwn ? remainingBadges : [] },
    SLOT_COUNT,
  );
  const totalCount = earnedBadges.length + remainingBadges.length;
  if (!isOwn && !profile.badgeIds?.length) return null;

  return (
    <Touchable
      label={t('achievements.badges.title')}
      onPress={() => navigation.navigate('Badges', { userId: profile.id })}
      style={styles.section}
    >
      <Row gap="xs">
        <Text variant="label" style={styles.title}>
          {t('achievements.badges.title')}
        </Text>
        {totalCount > 0 && (
          <Text variant="caption" color="muted">
            {t('common.positionOf', { position: earnedBadges.length, total: totalCount })}
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
      <View style={styles.slots}>
        {badgesQuery.isLoading ? (
          <SkeletonSlots />
        ) : (
          <BadgeSlots badges={badges} earnedBadges={earnedBadges} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { justifyContent: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1 },
  slots: { flexDirection: 'row' },
  slot: { width: `${100 / SLOT_COUNT}%`, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  medalSkeleton: { margin: 6, transform: [{ rotate: '45deg' }] },
  nameSkeleton: { marginVertical: 6 },
});
