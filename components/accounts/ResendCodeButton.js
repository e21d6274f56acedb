import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { SIGN_IN_CODE_RESEND_DELAY_MS } from '../../functions/shared/accountFields';
import { useCountdown } from '../../hooks/accounts/useCountdown';
import { formatDuration } from '../../utils/format';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** Counts down SIGN_IN_CODE_RESEND_DELAY_MS, then shows the button. Remount it after each code. */
export default function ResendCodeButton(props) {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(SIGN_IN_CODE_RESEND_DELAY_MS);
  if (remainingSeconds === 0) return <Button variant="link" label={t('accounts.code.resend')} {...props} />;

  return (
    <Text variant="label" weight="regular" color="muted" align="center" style={styles.countdown}>
      {t('accounts.code.resendIn', { time: formatDuration(remainingSeconds) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET_SIZE, paddingTop: SPACING.md },
});
