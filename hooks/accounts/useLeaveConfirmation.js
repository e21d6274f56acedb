import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../useOverlays';

/** Asks before going back from a form while `hasTypedText`. A change of session leaves without asking. */
export function useLeaveConfirmation(hasTypedText) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useOverlays();

  usePreventRemove(hasTypedText, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('accounts.leaveForm.title'),
      message: t('accounts.leaveForm.message'),
      confirmLabel: t('accounts.leaveForm.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
