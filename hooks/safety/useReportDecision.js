import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { MODERATION_ACTIONS } from '../../functions/shared/safety';
import { getErrorReason } from '../../services/firebase/errors';
import { applyModerationAction } from '../../services/safety/moderation';
import { mapPageItems } from '../../utils/pagedData';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';
import { useMemberName } from './useMemberName';
import { MODERATION_QUERY_KEYS } from './useModerationQueries';

/** The decisions on an open `report`. `runningAction` is the key of MODERATION_ACTIONS that is being sent. */
export function useReportDecision(report) {
  const { t } = useTranslation();
  const { functions } = useServices().firebase;
  const queryClient = useQueryClient();
  const { confirmAction, showActions, showToast, showError } = useOverlays();
  const authorName = useMemberName(report.authorId);
  const [latestAction, setLatestAction] = useState(null);

  function removeFromQueue() {
    queryClient.setQueryData(MODERATION_QUERY_KEYS.open, (data) =>
      mapPageItems(data, (reports) => reports.filter(({ targetPath }) => targetPath !== report.targetPath)),
    );
    queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEYS.openCount });
  }

  async function sendDecision(action) {
    setLatestAction(action);
    await applyModerationAction(functions, { reportId: report.id, action });
    removeFromQueue();
    showToast(t(`moderation.outcomes.${action}`));
    // The moderator's own feed, threads and profiles may hold what was just removed.
    if (MODERATION_ACTIONS[action].removesContent) queryClient.invalidateQueries();
  }

  const { runAction: applyAction, isRunning } = useAction(sendDecision, {
    onError(error) {
      if (['reportSettled', 'notFound'].includes(getErrorReason(error))) removeFromQueue();
      showError(error);
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('moderation.remove.title'),
      message: t(
        report.targetType === 'user' ? 'moderation.remove.profileMessage' : 'moderation.remove.message',
      ),
      confirmLabel: t('moderation.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await applyAction('remove');
  }

  function confirmSuspension() {
    const buildEntry = (action, icon) => ({
      label: t(`moderation.suspend.${action}`),
      icon,
      isDestructive: true,
      onPress: () => applyAction(action),
    });
    showActions({
      title: t('moderation.suspend.title', { name: authorName }),
      message: t('moderation.suspend.message'),
      actions: [
        buildEntry('suspendAndRemove', 'trash-outline'),
        buildEntry('suspend', 'pause-circle-outline'),
        { label: t('common.cancel'), icon: 'close-outline' },
      ],
    });
  }

  return {
    runningAction: isRunning ? latestAction : null,
    dismissReport: () => applyAction('dismiss'),
    confirmRemoval,
    confirmSuspension,
  };
}
