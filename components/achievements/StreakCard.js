import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { getCurrentStreakWeeks, getPracticeHistory } from '../../functions/shared/streak';
import { useNow } from '../../hooks/useNow';
import Card from '../ui/Card';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';
import Text from '../ui/Text';

function getStreakTitle(t, weekCount, hasPractised) {
  if (weekCount > 0) return t('achievements.streak.weeks', { count: weekCount });
  return hasPractised ? t('achievements.streak.lapsed') : t('achievements.streak.notStarted');
}

/** The practice streak of `profile`, with one dot for each recent week. Only its owner sees a missing one. */
export default function StreakCard({ profile }) {
  const { t } = useTranslation();
  const isOwn = profile.id === useAccount().uid;
  const nowMs = useNow();
  const weekCount = getCurrentStreakWeeks(profile, nowMs);
  const history = getPracticeHistory(profile, nowMs);
  const isPracticeDue = isOwn && !history.at(-1);
  if (!isOwn && weekCount === 0) return null;

  return (
    <Card accessible isPadded>
      <View>
        <Row isSpread isWrapping>
          <Text variant="label" style={styles.title}>
            {getStreakTitle(t, weekCount, profile.streakWeeks > 0)}
          </Text>
          <Row gap="xs" style={styles.weeks}>
            {history.map((isPractised, index) => (
              <Rhombus
                key={index}
                size={13}
                variant={isPractised ? 'filled' : 'outline'}
                color={isPractised ? 'accent' : 'muted'}
              />
            ))}
          </Row>
        </Row>
        {isPracticeDue && (
          <Text variant="caption" color="muted">
            {weekCount > 0 ? t('achievements.streak.keepHint') : t('achievements.streak.startHint')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  weeks: { paddingVertical: SPACING.xs },
});
