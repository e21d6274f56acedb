import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

/** Signing out deletes unsent items and drafts from the phone, so `signOut` asks first when there are any. */
export function useSignOut() {
  const { t } = useTranslation();
  const { outbox, draftArea, signOutAccount } = useAccount();
  const { confirmAction } = useOverlays();

  function confirmDataLoss() {
    const unsentCount = outbox.store.getState().items.length;
    if (unsentCount === 0 && draftArea.getKeys().length === 0) return true;

    return confirmAction({
      title: t('accounts.signOut.title'),
      message:
        unsentCount > 0 ? t('accounts.signOut.unsent', { count: unsentCount }) : t('accounts.signOut.drafts'),
      confirmLabel: t('accounts.signOut.confirm'),
      isDestructive: true,
    });
  }

  const { runAction, isRunning } = useAction(async () => {
    if (await confirmDataLoss()) await signOutAccount();
  });

  return { signOut: runAction, isSigningOut: isRunning };
}
