import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { getBadgeProgress } from '../../functions/shared/badgeRules';
import { useNow } from '../../hooks/useNow';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import BadgeCard from './BadgeCard';

function BadgeProgress({ value, threshold }) {
  const { t } = useTranslation();
  // A rule that staff add can already be met; it is granted with the next activity.
  const label = t('common.positionOf', { position: Math.min(value, threshold), total: threshold });

  return (
    <Row style={styles.progress}>
      <ProgressBar fraction={value / threshold} label={label} style={styles.bar} />
      <Text aria-hidden variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** The `badges` that the member can still earn, each with their progress towards it. */
export default function RemainingBadges({ badges }) {
  const { t } = useTranslation();
  const member = useMember();
  const nowMs = useNow();

  return (
    <>
      <SectionTitle>{t('achievements.badges.remaining')}</SectionTitle>
      {badges.map((badge) => (
        <BadgeCard key={badge.id} badge={badge}>
          <BadgeProgress {...getBadgeProgress(badge, member, nowMs)} />
        </BadgeCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
  bar: { flex: 1 },
});
