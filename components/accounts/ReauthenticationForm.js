import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useValidatedInput } from '../../hooks/accounts/useValidatedInput';
import {
  getAccountEmail,
  reauthenticateWithPassword,
  requestSignInCode,
  signInWithToken,
} from '../../services/accounts/authentication';
import { getCurrentPasswordError } from '../../utils/accounts/validation';
import Button from '../ui/Button';
import EmphasizedText from '../ui/EmphasizedText';
import CodeForm from './CodeForm';
import FormFeedback from './FormFeedback';
import PasswordField from './PasswordField';
import RequestCodeButton from './RequestCodeButton';

/** Has the member sign in again, by password or emailed code, then calls `onAuthenticated`. */
export default function ReauthenticationForm({ onAuthenticated }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const passwordInput = useValidatedInput(getCurrentPasswordError);
  const [codeRecipient, setCodeRecipient] = useState(null);

  const form = useFormRequests({
    async confirmPassword() {
      if (!passwordInput.validateInput()) return;
      await reauthenticateWithPassword(firebase, passwordInput.value);
      await onAuthenticated();
    },
    async requestCode() {
      const email = await getAccountEmail(firebase);
      await requestSignInCode(firebase, { email, locale });
      setCodeRecipient(email);
    },
  });

  async function confirmCode({ token }) {
    await signInWithToken(firebase, token);
    await onAuthenticated();
  }

  if (codeRecipient) {
    return (
      <View style={styles.form}>
        <EmphasizedText color="secondary">
          {t('accounts.code.message', { email: codeRecipient })}
        </EmphasizedText>
        <CodeForm email={codeRecipient} onVerified={confirmCode} />
        <Button
          variant="link"
          label={t('accounts.reauthentication.usePassword')}
          onPress={() => setCodeRecipient(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.form}>
      <PasswordField
        {...passwordInput.fieldProps}
        onSubmitEditing={() => form.runRequest('confirmPassword')}
      />
      <FormFeedback {...form.feedbackProps} />
      <Button
        label={t('accounts.reauthentication.submit')}
        isLoading={form.runningRequestName === 'confirmPassword'}
        onPress={() => form.runRequest('confirmPassword')}
      />
      <RequestCodeButton form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
