import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { LANGUAGE_NAMES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

// The first letters of each alphabet, as on a practice sheet.
const SPECIMENS = { ar: 'أبجد هوّز', en: 'Aa Bb Cc' };
const SPECIMEN_HEIGHT_RATIO = 0.125;

export default function LanguageOption({ locale, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * SPECIMEN_HEIGHT_RATIO;

  return (
    <Card
      role="radio"
      label={LANGUAGE_NAMES[locale]}
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <View style={[styles.specimen, isSelected && styles.selectedSpecimen]}>
        <Text
          variant="display"
          color={isSelected ? 'onAccent' : 'muted'}
          align="center"
          allowFontScaling={false}
          style={{ fontSize: height * 0.42, lineHeight: height }}
        >
          {SPECIMENS[locale]}
        </Text>
      </View>
      <Row gap="md" style={styles.details}>
        <View style={styles.labels}>
          <Text variant="heading">{LANGUAGE_NAMES[locale]}</Text>
          <Text variant="caption" color="muted">
            {t(`accounts.onboarding.languageHints.${locale}`)}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accent' : 'muted'}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { borderColor: colors.accent },
  specimen: { backgroundColor: colors.input },
  selectedSpecimen: { backgroundColor: colors.accent },
  details: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  labels: { flex: 1 },
}));
