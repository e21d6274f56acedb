import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useHelpfulMark } from '../../hooks/comments/useHelpfulMark';
import { playTapHaptic } from '../../services/device/haptics';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function HelpfulButton({ comment }) {
  const { t } = useTranslation();
  const { isHelpful, toggleHelpful } = useHelpfulMark(comment);
  const color = isHelpful ? 'success' : 'secondary';

  function handlePress() {
    playTapHaptic();
    toggleHelpful();
  }

  return (
    <Touchable
      role="checkbox"
      label={t('comments.markHelpful')}
      aria-checked={isHelpful}
      onPress={handlePress}
      style={styles.button}
    >
      <Icon name={isHelpful ? 'checkmark-circle' : 'checkmark-circle-outline'} size={18} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {isHelpful ? t('comments.helpful') : t('comments.markHelpful')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
