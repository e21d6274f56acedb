import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CodeForm from '../../components/accounts/CodeForm';
import FormScreen from '../../components/accounts/FormScreen';
import PasswordRevokedNotice from '../../components/accounts/PasswordRevokedNotice';
import { useServices } from '../../context/ServicesContext';
import { signInWithToken } from '../../services/accounts/authentication';

export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { firebase } = useServices();
  const [deferredToken, setDeferredToken] = useState(null);

  async function handleVerified({ token, isPasswordRevoked }) {
    if (isPasswordRevoked) setDeferredToken(token);
    else await signInWithToken(firebase, token);
  }

  if (deferredToken) return <PasswordRevokedNotice email={email} token={deferredToken} />;

  return (
    <FormScreen title={t('accounts.code.title')} message={t('accounts.code.message', { email })}>
      <CodeForm email={email} onVerified={handleVerified} />
    </FormScreen>
  );
}
