import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import LegalLinks from './LegalLinks';

export default function TermsAgreement({ isAccepted, onChange }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        style={styles.checkbox}
      >
        <Icon
          name={isAccepted ? 'checkbox' : 'square-outline'}
          size={26}
          color={isAccepted ? 'primary' : 'muted'}
        />
        <Text style={styles.label}>{t('accounts.onboarding.agreement')}</Text>
      </Touchable>
      <LegalLinks />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  checkbox: { flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET_SIZE },
  label: { flex: 1 },
});
