import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Asks a question about one of the `topics` that the author chose. A tap moves to the next topic. */
export default function TopicPrompt({ topics }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stepCount, setStepCount] = useState(0);
  const topic = topics.length > 0 ? topics[stepCount % topics.length] : 'general';
  const hasNextTopic = topics.length > 1;

  return (
    <Touchable
      role={hasNextTopic ? 'button' : 'note'}
      accessibilityHint={hasNextTopic ? t('comments.nextPrompt') : undefined}
      disabled={!hasNextTopic}
      onPress={() => setStepCount(stepCount + 1)}
      style={styles.prompt}
    >
      <Icon name="bulb-outline" size={18} color="accent" />
      <Text variant="caption" numberOfLines={3} style={styles.text}>
        {t(`comments.prompts.${topic}`)}
      </Text>
      {hasNextTopic && <Icon name="chevron-forward" size={16} color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.input,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
