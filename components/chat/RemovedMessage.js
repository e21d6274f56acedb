import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function RemovedMessage() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row style={styles.frame}>
      <Icon name="ban-outline" size={16} color="muted" />
      <Text variant="label" weight="regular" color="muted" style={styles.text}>
        {t('common.removedByModerators')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  text: { flexShrink: 1 },
}));
