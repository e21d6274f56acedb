import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { reinstateMember } from '../../services/safety/moderation';
import { mapPageItems } from '../../utils/pagedData';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';
import { MODERATION_QUERY_KEYS } from './useModerationQueries';

export function useReinstatement(profile) {
  const { t } = useTranslation();
  const { functions } = useServices().firebase;
  const queryClient = useQueryClient();
  const { confirmAction, showToast } = useOverlays();

  const { runAction: sendReinstatement, isRunning } = useAction(async () => {
    await reinstateMember(functions, profile.id);
    // The profile follows through a trigger, so a refetch now could still list the member.
    queryClient.setQueryData(MODERATION_QUERY_KEYS.suspended, (data) =>
      mapPageItems(data, (profiles) => profiles.filter(({ id }) => id !== profile.id)),
    );
    showToast(t('moderation.reinstate.done'));
  });

  async function confirmReinstatement() {
    const isConfirmed = await confirmAction({
      title: t('moderation.reinstate.title', { name: profile.displayName }),
      message: t('moderation.reinstate.message'),
      confirmLabel: t('moderation.reinstate.action'),
    });
    if (isConfirmed) await sendReinstatement();
  }

  return { confirmReinstatement, isReinstating: isRunning };
}
