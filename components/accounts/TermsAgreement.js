import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import ErrorText from '../ui/ErrorText';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import LegalLinks from './LegalLinks';

const CHECKBOX_SIZE = 26;

export default function TermsAgreement({ isAccepted, error, onChange }) {
  const { t } = useTranslation();
  const uncheckedColor = error ? 'danger' : 'muted';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        style={styles.checkbox}
      >
        <Icon
          name={isAccepted ? 'checkbox' : 'square-outline'}
          size={CHECKBOX_SIZE}
          color={isAccepted ? 'primary' : uncheckedColor}
        />
        <Text variant="label" weight="regular" style={styles.label}>
          {t('accounts.onboarding.agreement')}
        </Text>
      </Touchable>
      <View style={styles.indented}>
        <ErrorText>{error}</ErrorText>
        <LegalLinks isCentered={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET_SIZE },
  label: { flex: 1 },
  indented: { marginStart: CHECKBOX_SIZE + SPACING.md },
});
