import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '../../constants/languages';
import { RADIUS, SPACING, getTint } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const SPECIMENS = { ar: 'ض', en: 'Aa' };

export default function LanguageOption({ locale, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card
      role="radio"
      label={LANGUAGE_NAMES[locale]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.specimen}>
        <Text variant="title" color="accent" allowFontScaling={false}>
          {SPECIMENS[locale]}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="heading">{LANGUAGE_NAMES[locale]}</Text>
        <Text variant="caption" color="muted">
          {t(`accounts.onboarding.languageHints.${locale}`)}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  selected: { borderColor: colors.primary },
  specimen: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: getTint(colors.accent),
  },
  labels: { flex: 1 },
}));
