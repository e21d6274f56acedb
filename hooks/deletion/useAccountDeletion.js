import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { deleteAccount } from '../../services/deletion/deleteAccount';
import { getErrorReason } from '../../services/firebase/errors';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

/** `step` is `choice`, then `identity` (signing in again), then `confirmation`. */
export function useAccountDeletion() {
  const { functions } = useServices().firebase;
  const { signOutAccount } = useAccount();
  const { showError } = useOverlays();
  const [step, setStep] = useState('choice');
  const [deletesContent, setDeletesContent] = useState(false);

  const { runAction: submitDeletion, isRunning: isDeleting } = useAction(
    async () => {
      await deleteAccount(functions, { deletesContent });
      await signOutAccount();
    },
    {
      onError(error) {
        showError(error);
        if (getErrorReason(error) === 'recentSignInRequired') setStep('identity');
      },
    },
  );

  return { step, setStep, deletesContent, setDeletesContent, submitDeletion, isDeleting };
}
