import { useTranslation } from 'react-i18next';

import LanguageOption from '../../components/accounts/LanguageOption';
import OnboardingStep from '../../components/accounts/OnboardingStep';
import Button from '../../components/ui/Button';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { endSession } from '../../services/session/subscribeToSession';

/** The language has a step of its own, because changing it reloads the app and would lose a typed name. */
export default function OnboardingLanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <OnboardingStep
      position={1}
      title={t('accounts.onboarding.languageTitle')}
      message={t('accounts.onboarding.languageMessage')}
      action={{ label: t('accounts.onboarding.next'), onPress: () => navigation.navigate('OnboardingName') }}
      onBack={null}
    >
      {Object.keys(LANGUAGE_NAMES).map((locale) => (
        <LanguageOption
          key={locale}
          locale={locale}
          isSelected={locale === preferences.locale}
          onPress={() => updatePreferences({ locale })}
        />
      ))}
      <Button variant="link" label={t('states.useAnotherAccount')} onPress={() => endSession(firebase)} />
    </OnboardingStep>
  );
}
