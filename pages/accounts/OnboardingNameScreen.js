import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import DisplayNameField from '../../components/accounts/DisplayNameField';
import FormFeedback from '../../components/accounts/FormFeedback';
import NamePreview from '../../components/accounts/NamePreview';
import OnboardingStep from '../../components/accounts/OnboardingStep';
import TermsAgreement from '../../components/accounts/TermsAgreement';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useLeaveConfirmation } from '../../hooks/accounts/useLeaveConfirmation';
import { useValidatedInput, validateInputs } from '../../hooks/accounts/useValidatedInput';
import { registerMember } from '../../services/accounts/member';
import { getDisplayNameError, getTermsError } from '../../utils/accounts/validation';

export default function OnboardingNameScreen() {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const nameInput = useValidatedInput(getDisplayNameError);
  const termsInput = useValidatedInput(getTermsError, false);
  const form = useFormRequests({
    async registerMember() {
      // The keyboard would cover the terms and their error.
      Keyboard.dismiss();
      if (!validateInputs(nameInput, termsInput)) return;
      await registerMember(firebase, {
        displayName: nameInput.value,
        locale,
        acceptsTerms: termsInput.value,
      });
    },
  });
  useLeaveConfirmation(nameInput.value.trim() !== '');

  return (
    <OnboardingStep
      position={2}
      title={t('accounts.onboarding.nameTitle')}
      message={t('accounts.onboarding.nameMessage')}
      action={{
        label: t('accounts.onboarding.submit'),
        isLoading: form.runningRequestName === 'registerMember',
        onPress: () => form.runRequest('registerMember'),
      }}
    >
      <NamePreview displayName={nameInput.value} />
      <DisplayNameField {...nameInput.fieldProps} />
      <FormFeedback {...form.feedbackProps} />
      <TermsAgreement
        isAccepted={termsInput.value}
        error={termsInput.fieldProps.error}
        onChange={termsInput.setValue}
      />
    </OnboardingStep>
  );
}
