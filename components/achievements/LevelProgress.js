import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getLevel, getLevelStartXp } from '../../functions/shared/level';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The level at `xp`, with a bar from the start of that level to the next. Other props go to Text. */
export default function LevelProgress({ xp, ...textProps }) {
  const { t } = useTranslation();
  const level = getLevel(xp);
  const startXp = getLevelStartXp(level);
  const nextXp = getLevelStartXp(level + 1);

  return (
    <View style={styles.progress}>
      <Row isSpread isWrapping>
        <Text variant="label" color="accent" {...textProps}>
          {t('members.level', { level })}
        </Text>
        <Text variant="caption" color="muted" {...textProps}>
          {t('achievements.xpProgress', { xp, nextXp })}
        </Text>
      </Row>
      <ProgressBar fraction={(xp - startXp) / (nextXp - startXp)} label={t('achievements.nextLevel')} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
