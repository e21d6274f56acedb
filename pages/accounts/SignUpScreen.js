import { useTranslation } from 'react-i18next';

import CredentialFields from '../../components/accounts/CredentialFields';
import FormFeedback from '../../components/accounts/FormFeedback';
import FormScreen from '../../components/accounts/FormScreen';
import LabeledDivider from '../../components/accounts/LabeledDivider';
import LegalLinks from '../../components/accounts/LegalLinks';
import RequestCodeButton from '../../components/accounts/RequestCodeButton';
import Button from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { PASSWORD_MIN_LENGTH } from '../../functions/shared/limits';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useLeaveConfirmation } from '../../hooks/accounts/useLeaveConfirmation';
import { useSignInCodeRequest } from '../../hooks/accounts/useSignInCodeRequest';
import { useValidatedInput, validateInputs } from '../../hooks/accounts/useValidatedInput';
import { signUpWithPassword } from '../../services/accounts/authentication';
import { getEmailError, getNewPasswordError } from '../../utils/accounts/validation';

export default function SignUpScreen({ route }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const initialEmail = route.params?.email ?? '';
  const emailInput = useValidatedInput(getEmailError, initialEmail);
  const passwordInput = useValidatedInput(getNewPasswordError);
  const form = useFormRequests({
    async signUp() {
      if (!validateInputs(emailInput, passwordInput)) return;
      await signUpWithPassword(firebase, { email: emailInput.value, password: passwordInput.value });
    },
    requestCode: useSignInCodeRequest(emailInput),
  });
  const submitForm = () => form.runRequest('signUp');
  useLeaveConfirmation(emailInput.value !== initialEmail || passwordInput.value !== '');

  return (
    <FormScreen title={t('accounts.signUp.title')} message={t('accounts.signUp.message')}>
      <CredentialFields
        emailInput={emailInput}
        passwordInput={passwordInput}
        onSubmit={submitForm}
        autoComplete="new-password"
        placeholder={t('accounts.signUp.passwordHint', { min: PASSWORD_MIN_LENGTH })}
      />
      <FormFeedback {...form.feedbackProps} />
      <Button
        label={t('accounts.signUp.submit')}
        isLoading={form.runningRequestName === 'signUp'}
        onPress={submitForm}
      />
      <LabeledDivider label={t('accounts.signUp.withoutPassword')} />
      <RequestCodeButton form={form} />
      <LegalLinks />
    </FormScreen>
  );
}
