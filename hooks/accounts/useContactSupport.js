import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useOverlays } from '../useOverlays';

/** `contactSupport` starts an email to `supportEmail`, or copies the address on a phone with no mail app. */
export function useContactSupport() {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const { showToast } = useOverlays();

  async function contactSupport() {
    try {
      await openURL(`mailto:${supportEmail}`);
    } catch {
      await setStringAsync(supportEmail);
      showToast(t('accounts.supportEmailCopied', { email: supportEmail }));
    }
  }

  return { supportEmail, contactSupport };
}
