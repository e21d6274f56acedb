import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { isUnsentMessageOf } from '../../services/chat/messages';
import { toLocalMedia } from '../../services/outbox/attachments';
import { toUnsentMessage } from '../../utils/chat/outgoingMessages';
import { useOutboxItems } from '../useOutbox';

/** Returns the conversation's messages that are still in the outbox, oldest first. */
export function useUnsentMessages(conversationId) {
  const { uid } = useAccount();
  const { attachmentFiles } = useServices().device;
  const items = useOutboxItems((item) => isUnsentMessageOf(item, conversationId));

  return useMemo(
    () =>
      items.map((item) => {
        const [media] = item.attachments.map((attachment) => toLocalMedia(attachmentFiles, attachment));
        return toUnsentMessage({ item, media, senderId: uid });
      }),
    [items, attachmentFiles, uid],
  );
}
