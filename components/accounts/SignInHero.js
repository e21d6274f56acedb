import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANGUAGE_NAMES } from '../../constants/languages';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { usePreferences } from '../../context/PreferencesContext';
import { useHeadlineVariant } from '../../hooks/accounts/useHeadlineVariant';
import Chip from '../ui/Chip';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TileBackdrop from './TileBackdrop';

// The headline and the form, with room for one error. The pattern takes the rest of the window.
const FORM_HEIGHT = 530;
// Under this height the logo overlaps the pattern.
const FULL_BANNER_MIN_HEIGHT = 180;

/** The pattern, logo, language switch and headline. It runs to the edges of the sign-in screen. */
export default function SignInHero() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const insets = useSafeAreaInsets();
  const headlineVariant = useHeadlineVariant();
  const minHeight = useWindowDimensions().height - insets.bottom - FORM_HEIGHT;
  const isCompact = minHeight < FULL_BANNER_MIN_HEIGHT;
  const otherLocale = preferences.locale === 'ar' ? 'en' : 'ar';

  return (
    <>
      <View style={[styles.banner, { minHeight, paddingTop: insets.top + SPACING.sm }]}>
        <TileBackdrop isFaint={isCompact} />
        <Row gap="md" style={styles.brand}>
          <Logo size={isCompact ? 40 : 54} />
          <Text variant="title" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
        </Row>
        <Chip
          icon="globe-outline"
          label={LANGUAGE_NAMES[otherLocale]}
          onPress={() => updatePreferences({ locale: otherLocale })}
        />
      </View>
      <Text role="heading" maxFontSizeMultiplier={1.3} variant={headlineVariant} style={styles.headline}>
        {t('accounts.signIn.headline')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
  },
  brand: { alignSelf: 'flex-end', minHeight: TOUCH_TARGET_SIZE },
  headline: { paddingHorizontal: SPACING.xl },
});
