import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { sendPasswordReset, signInWithToken } from '../../services/accounts/authentication';
import Button from '../ui/Button';
import FormFeedback from './FormFeedback';
import FormScreen from './FormScreen';

/** Explains why the first code for `email` ended its password, and offers a new one before using `token`. */
export default function PasswordRevokedNotice({ email, token }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const { runRequest, runningRequestName, feedbackProps } = useFormRequests({
    async resetPassword() {
      await sendPasswordReset(firebase, { email, locale });
      await signInWithToken(firebase, token);
    },
    signIn: () => signInWithToken(firebase, token),
  });

  return (
    <FormScreen
      title={t('accounts.passwordRevoked.title')}
      message={t('accounts.passwordRevoked.message', { email })}
    >
      <FormFeedback {...feedbackProps} />
      <Button
        label={t('accounts.passwordRevoked.reset')}
        isLoading={runningRequestName === 'resetPassword'}
        onPress={() => runRequest('resetPassword')}
      />
      <Button
        variant="secondary"
        label={t('accounts.passwordRevoked.skip')}
        isLoading={runningRequestName === 'signIn'}
        onPress={() => runRequest('signIn')}
      />
    </FormScreen>
  );
}
