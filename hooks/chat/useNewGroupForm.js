import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { GROUP_TITLE_MAX_LENGTH } from '../../functions/shared/limits';
import { isBlank } from '../../functions/shared/text';
import { createGroup } from '../../services/chat/conversations';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';

/** The draft is `{ title, selection }`. Errors show after the first attempt to create the group. */
export function useNewGroupForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { functions } = useServices().firebase;
  const { draft, updateDraft, clearDraft } = useDraft('newGroup', { title: '', selection: [] });
  // One id for every attempt, so that a retry after a lost response creates no second group.
  const [conversationId] = useState(randomUUID);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const title = draft.title.trim();
  const isTitleValid = !isBlank(title) && title.length <= GROUP_TITLE_MAX_LENGTH;
  const userIds = draft.selection.map((member) => member.id);

  const { runAction: submitForm, isRunning } = useAction(async () => {
    setHasSubmitted(true);
    if (!isTitleValid || userIds.length === 0) return;

    await createGroup(functions, { conversationId, title, userIds });
    if (navigation.isFocused()) navigation.replace('Conversation', { conversationId });
    clearDraft();
    setHasSubmitted(false);
  });

  return {
    draft,
    updateDraft,
    submitForm,
    isSubmitting: isRunning,
    titleError:
      hasSubmitted && !isTitleValid && t('chat.titleInvalid', { maxLength: GROUP_TITLE_MAX_LENGTH }),
    selectionError: hasSubmitted && userIds.length === 0 && t('chat.selectionEmpty'),
  };
}
