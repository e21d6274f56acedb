import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import TouchableRow from '../ui/TouchableRow';
import { OPTION_AVATAR_SIZE } from './MemberOption';

export default function NewGroupRow({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TouchableRow onPress={onPress} style={styles.row}>
      <View style={styles.circle}>
        <Icon name="people" color="primary" />
      </View>
      <Text weight="semibold" color="primary" style={styles.label}>
        {t('chat.newGroup')}
      </Text>
    </TouchableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: OPTION_AVATAR_SIZE,
    height: OPTION_AVATAR_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors.primary),
  },
  label: { flex: 1 },
}));
