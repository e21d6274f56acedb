import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import IconButton from '../ui/IconButton';

/** Overlays the top corner of a course's poster, because the course screen has no header. */
export default function CourseBackButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-down"
      color="onMedia"
      label={t('common.back')}
      onPress={navigation.goBack}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, backgroundColor: colors.mediaOverlay },
}));
