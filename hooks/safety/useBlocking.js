import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useSafety } from '../../context/SafetyContext';
import { getProfileQueryOptions } from '../../services/members/profileQueries';
import { buildBlockItem } from '../../services/safety/outboxItems';
import { useOverlays } from '../useOverlays';

function createBlocking({ account, blockedUserIds, overlays, t }) {
  function getMemberName(userId) {
    const profile = account.queryClient.getQueryData(getProfileQueryOptions(account, userId).queryKey);
    return profile?.displayName ?? t('safety.thisMember');
  }

  function isBlocked(userId) {
    return blockedUserIds.includes(userId);
  }

  async function toggleBlock(userId) {
    const name = getMemberName(userId);
    const willBlock = !isBlocked(userId);
    const change = willBlock ? 'block' : 'unblock';
    const isConfirmed = await overlays.confirmAction({
      title: t(`safety.${change}.title`, { name }),
      message: t(`safety.${change}.message`),
      confirmLabel: t(`safety.${change}.confirm`),
      isDestructive: willBlock,
    });
    if (!isConfirmed) return;

    await account.outbox
      .enqueueItem(buildBlockItem(userId, willBlock))
      .then(() => overlays.showToast(t(`safety.${change}.done`, { name })), overlays.showError);
  }

  return { getMemberName, isBlocked, toggleBlock };
}

/** `isBlocked(userId)` is true for the member's own blocks only. `toggleBlock(userId)` asks first. */
export function useBlocking() {
  const { t } = useTranslation();
  const account = useAccount();
  const overlays = useOverlays();
  const { blockedUserIds } = useSafety();

  return useMemo(
    () => createBlocking({ account, blockedUserIds, overlays, t }),
    [account, blockedUserIds, overlays, t],
  );
}
