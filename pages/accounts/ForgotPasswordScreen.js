import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmailField from '../../components/accounts/EmailField';
import FormFeedback from '../../components/accounts/FormFeedback';
import FormScreen from '../../components/accounts/FormScreen';
import Button from '../../components/ui/Button';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { normalizeEmail } from '../../functions/shared/text';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useValidatedInput } from '../../hooks/accounts/useValidatedInput';
import { sendPasswordReset } from '../../services/accounts/authentication';
import { getEmailError } from '../../utils/accounts/validation';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const emailInput = useValidatedInput(getEmailError, route.params?.email);
  const [isSent, setIsSent] = useState(false);
  const form = useFormRequests({
    async sendLink() {
      if (!emailInput.validateInput()) return;
      await sendPasswordReset(firebase, { email: emailInput.value, locale });
      setIsSent(true);
    },
  });
  const submitForm = () => form.runRequest('sendLink');

  if (isSent) {
    return (
      <FormScreen
        title={t('accounts.forgotPassword.sentTitle')}
        message={t('accounts.forgotPassword.sentMessage', { email: normalizeEmail(emailInput.value) })}
      >
        <Button label={t('accounts.forgotPassword.backToSignIn')} onPress={navigation.goBack} />
        <Button
          variant="link"
          label={t('accounts.forgotPassword.changeEmail')}
          onPress={() => setIsSent(false)}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen title={t('accounts.forgotPassword.title')} message={t('accounts.forgotPassword.message')}>
      <EmailField {...emailInput.fieldProps} returnKeyType="send" onSubmitEditing={submitForm} />
      <FormFeedback {...form.feedbackProps} />
      <Button
        label={t('accounts.forgotPassword.submit')}
        isLoading={form.runningRequestName === 'sendLink'}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
