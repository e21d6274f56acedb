import { useOutbox, useOutboxItems } from '../useOutbox';

/**
 * One field of the member's `users` document, changed through the outbox so that it works offline.
 * `pendingValue` is the choice that is still waiting to be sent, if any.
 */
export function useMemberSetting(fieldPath) {
  const outbox = useOutbox();
  const targetKey = `member:${fieldPath}`;
  const pendingItems = useOutboxItems((item) => item.targetKey === targetKey);

  return {
    pendingValue: pendingItems.at(-1)?.payload.value,
    saveValue: (value) =>
      outbox.enqueueItem({ type: 'memberSetting', targetKey, payload: { fieldPath, value } }),
  };
}
