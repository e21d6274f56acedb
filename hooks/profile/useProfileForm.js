import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { normalizeDisplayName } from '../../functions/shared/accountFields';
import { saveProfile } from '../../services/profile/saveProfile';
import { getDisplayNameError } from '../../utils/accounts/validation';
import { useFormRequests } from '../accounts/useFormRequests';
import { useValidatedInput } from '../accounts/useValidatedInput';
import { useOverlays } from '../useOverlays';
import { useAvatarChoice } from './useAvatarChoice';

/** Edits the member's name and picture. Saving leaves the screen; leaving with unsaved changes asks first. */
export function useProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { confirmAction, showToast } = useOverlays();
  // The live document shows a write before the server accepts it, so the form keeps its starting values.
  const [member] = useState(useMember());
  const nameInput = useValidatedInput(getDisplayNameError, member.displayName);
  const avatarChoice = useAvatarChoice(member.avatarUrl);
  const isSaved = useRef(false);
  const changes = { displayName: normalizeDisplayName(nameInput.value), avatarUri: avatarChoice.avatarUri };
  const hasChanges = changes.displayName !== member.displayName || changes.avatarUri !== member.avatarUrl;

  const { runRequest, runningRequestName, feedbackProps } = useFormRequests({
    async saveProfile() {
      if (!nameInput.validateInput()) return;
      await saveProfile(services, member, changes);
      isSaved.current = true;
      showToast(t('profile.edit.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const isSaving = runningRequestName !== null;

  function confirmDiscard() {
    return confirmAction({
      title: t('profile.edit.discardTitle'),
      message: t('profile.edit.discardMessage'),
      confirmLabel: t('profile.edit.discard'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    // A request in flight cannot be cancelled, so its changes cannot be discarded.
    if (isSaving && !isSaved.current) showToast(t('profile.edit.saving'), { tone: 'primary' });
    else if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    nameInput,
    avatarChoice,
    previewProfile: { id: member.id, displayName: changes.displayName, avatarUrl: changes.avatarUri },
    hasChanges,
    isSaving,
    submitForm: () => runRequest('saveProfile'),
    feedbackProps,
  };
}
