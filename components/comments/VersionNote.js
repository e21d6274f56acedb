import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

/** The author's note on what changed in `postVersion`. It shows nothing when they wrote none. */
export default function VersionNote({ postVersion: { version, note, createdAt }, lang }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useLocale();
  if (!note) return null;

  return (
    <View style={styles.note}>
      <Text variant="caption" weight="semibold" color="accent">
        {`${t('comments.versions.changes', { version })} · ${formatAge(createdAt)}`}
      </Text>
      <UserText variant="label" weight="regular" lang={lang}>
        {note}
      </UserText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.input,
  },
}));
