import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAccountEmail } from '../../hooks/accounts/useAccountEmail';
import { usePlanDescription } from '../../hooks/billing/usePlanDescription';
import { useAction } from '../../hooks/useAction';
import { useOverlays } from '../../hooks/useOverlays';
import { sendPasswordReset } from '../../services/accounts/authentication';
import { isolateText } from '../../utils/bidi';
import ListRow from '../ui/ListRow';
import RowGroup from './RowGroup';

function PasswordRow({ email }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const { confirmAction, showToast } = useOverlays();

  const { runAction: sendPasswordLink } = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.password.title'),
      message: t('settings.password.message', { email }),
      confirmLabel: t('accounts.forgotPassword.submit'),
    });
    if (!isConfirmed) return;
    await sendPasswordReset(firebase, { email, locale });
    showToast(t('settings.password.sent'));
  });

  return (
    <ListRow
      icon="key-outline"
      label={t('settings.password.title')}
      disabled={!email}
      onPress={sendPasswordLink}
    />
  );
}

export default function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAccountEmail();
  const planDescription = usePlanDescription();

  return (
    <RowGroup title={t('settings.sections.account')}>
      <ListRow
        icon="person-outline"
        label={t('profile.edit.title')}
        description={email && isolateText(email)}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon="diamond-outline"
        label={t('settings.subscription')}
        description={planDescription}
        onPress={() => navigation.navigate('Paywall')}
      />
      <PasswordRow email={email} />
      <ListRow
        icon="ban-outline"
        label={t('settings.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </RowGroup>
  );
}
