import { useTranslation } from 'react-i18next';

import { FLOATING_SHADOW, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useMiniPlayerHeight } from '../../hooks/useBottomLayout';
import CountBadge from '../ui/CountBadge';
import IconButton from '../ui/IconButton';

export default function JumpToLatestButton({ newMessageCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useMiniPlayerHeight() + SPACING.md;

  return (
    <IconButton
      icon="chevron-down"
      size={20}
      label={newMessageCount > 0 ? t('chat.unreadCount', { count: newMessageCount }) : t('chat.jumpToLatest')}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <CountBadge count={newMessageCount} style={styles.badge} />
    </IconButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  badge: { position: 'absolute', top: -SPACING.sm },
}));
