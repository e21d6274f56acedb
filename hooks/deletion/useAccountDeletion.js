import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { deleteAccount } from '../../services/deletion/deleteAccount';
import { getErrorReason } from '../../services/firebase/errors';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

// The header and Android's back button dispatch GO_BACK; the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** `step` is `choice`, then `identity` (signing in again), then `confirmation`. Back returns to `choice`. */
export function useAccountDeletion() {
  const navigation = useNavigation();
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

  usePreventRemove(step !== 'choice', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setStep('choice');
    else navigation.dispatch(action);
  });

  return { step, setStep, deletesContent, setDeletesContent, submitDeletion, isDeleting };
}
