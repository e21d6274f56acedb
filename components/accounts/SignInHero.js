import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tilePattern from '../../assets/artwork/tile-pattern.webp';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { SPACING, getTint } from '../../constants/theme';
import { usePreferences } from '../../context/PreferencesContext';
import { useTheme } from '../../context/ThemeContext';
import Chip from '../ui/Chip';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import Text from '../ui/Text';

const WINDOW_HEIGHT_RATIO = 0.28;

/** The tiled pattern with the logo and the language switch. It runs to the edges of the sign-in screen. */
export default function SignInHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { preferences, updatePreferences } = usePreferences();
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const otherLocale = preferences.locale === 'ar' ? 'en' : 'ar';

  return (
    <View style={[styles.hero, { minHeight, paddingTop: insets.top + SPACING.xs }]}>
      <Image source={tilePattern} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[getTint(colors.background, 0.5), getTint(colors.background, 0.72), colors.background]}
        locations={[0, 0.5, 0.92]}
        style={StyleSheet.absoluteFill}
      />
      <Chip
        icon="globe-outline"
        label={LANGUAGE_NAMES[otherLocale]}
        onPress={() => updatePreferences({ locale: otherLocale })}
      />
      <Row gap="md" style={styles.brand}>
        <Logo size={54} />
        <Text variant="title">{t('common.appName')}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-end', justifyContent: 'space-between', paddingHorizontal: SPACING.xl },
  brand: { alignSelf: 'flex-start' },
});
