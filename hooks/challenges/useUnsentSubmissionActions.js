import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { createRefusal } from '../../services/firebase/errors';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';
import { getSubmissionKey } from './useSubmission';

/** What a member can do with the outbox `item` of a submission that has not been delivered. */
export function useUnsentSubmissionActions(item) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox, draftArea } = useAccount();
  const { confirmAction } = useOverlays();
  const { challengeId, note } = item.payload;

  const { runAction: editItem } = useAction(async () => {
    const draftKey = getSubmissionKey(challengeId);
    if (!(await draftArea.writeValue(draftKey, { note, attachments: item.attachments }))) {
      throw createRefusal('storageFull', `draft ${draftKey} was not stored`);
    }
    outbox.discardItem(item.id, { keepsFiles: true });
    navigation.navigate('SubmitChallenge', { challengeId });
  });

  async function discardItem() {
    const isConfirmed = await confirmAction({
      title: t('challenges.discardTitle'),
      message: t('challenges.discardMessage'),
      confirmLabel: t('challenges.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.discardItem(item.id);
  }

  return { retryItem: () => outbox.retryItem(item.id), editItem, discardItem };
}
