import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { toLocalMedia } from '../services/outbox/attachments';

/** Returns the `attachments` of a draft or an unsent item with a `url` and `thumbUrl` that display now. */
export function useLocalMedia(attachments) {
  const { attachmentFiles } = useServices().device;
  return useMemo(
    () => attachments.map((attachment) => toLocalMedia(attachmentFiles, attachment)),
    [attachmentFiles, attachments],
  );
}
