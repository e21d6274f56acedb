import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Cover from '../learn/Cover';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const LIVE_DOT_SIZE = 6;

/** The session's cover, or the Live icon when it has none. Give it a size in `style`. */
export default function SessionCover({ session, isLive = false, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Cover url={session.coverUrl} style={style}>
      {!session.coverUrl && !children && <Icon name="radio-outline" size={32} color="muted" />}
      {isLive && (
        <Row gap="xs" style={styles.liveTag}>
          <View style={styles.liveDot} />
          <Text variant="caption" weight="semibold" color="onMedia">
            {t('live.liveNow')}
          </Text>
        </Row>
      )}
      {children}
    </Cover>
  );
}

const useStyles = createThemedStyles((colors) => ({
  liveTag: {
    position: 'absolute',
    top: SPACING.md,
    start: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.live,
  },
  liveDot: {
    width: LIVE_DOT_SIZE,
    height: LIVE_DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMedia,
  },
}));
