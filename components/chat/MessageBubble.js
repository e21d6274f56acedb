import { useTranslation } from 'react-i18next';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useMessageMenu } from '../../hooks/chat/useMessageMenu';
import { useOutbox } from '../../hooks/useOutbox';
import Touchable from '../ui/Touchable';

const TAIL_RADIUS = 6;

/**
 * The frame of every message: a long press opens its menu, and a tap retries one that was not sent.
 * `children(showMenu)` returns the content, so that a nested control can forward its long press.
 */
export default function MessageBubble({ message, isOwn, onPress, style, children, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const outbox = useOutbox();
  const showMenu = useMessageMenu(message);
  const pressHandlerByStatus = { failed: () => outbox.retryItem(message.id), refused: showMenu };

  return (
    <Touchable
      accessibilityHint={isOwn ? t('chat.sentByYou') : undefined}
      accessibilityActions={[{ name: 'longpress', label: t('common.more') }]}
      onAccessibilityAction={showMenu}
      onPress={pressHandlerByStatus[message.status] ?? onPress}
      onLongPress={showMenu}
      style={[styles.bubble, isOwn ? styles.own : styles.received, style]}
      {...props}
    >
      {children(showMenu)}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    justifyContent: 'center',
    maxWidth: '82%',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  own: { borderBottomEndRadius: TAIL_RADIUS, borderColor: colors.primary, backgroundColor: colors.primary },
  received: {
    borderBottomStartRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
