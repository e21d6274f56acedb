import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTBOX_HANDLERS } from '../services/outbox/handlers';
import { useOutbox, useOutboxItems } from './useOutbox';
import { getRefusalMessage, useOverlays } from './useOverlays';

/** Tells the member about outbox items that no screen shows: refused background items and unreadable ones. */
export function useOutboxNotices() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showToast, showActions } = useOverlays();
  const refusedItems = useOutboxItems(
    (item) => item.status === 'refused' && OUTBOX_HANDLERS[item.type].isBackground,
  );

  useEffect(() => {
    for (const item of refusedItems) {
      showToast(getRefusalMessage(t, item.reason), { tone: 'danger' });
      outbox.discardItem(item.id);
    }
  }, [refusedItems, outbox, showToast, t]);

  useEffect(() => {
    if (!outbox.store.getState().hasUnreadableItems) return;
    outbox.store.setState({ hasUnreadableItems: false });
    showActions({
      message: t('states.unreadableOutbox'),
      actions: [{ label: t('common.close'), icon: 'close-outline' }],
    });
  }, [outbox, showActions, t]);
}
