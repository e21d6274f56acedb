import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useSafety } from '../../context/SafetyContext';
import { useBlocking } from './useBlocking';

/**
 * Returns `getSafetyActions({ targetType, targetId, authorId, postId?, conversationId?, isReportable? })`,
 * which gives the Report and Block (or Unblock) entries for showActions, and none for the member's own
 * content. A comment needs `postId` and a message `conversationId`. Pass `isReportable: false` for
 * content that the member cannot read.
 */
export function useSafetyActions() {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { showReportSheet } = useSafety();
  const { getMemberName, isBlocked, toggleBlock } = useBlocking();

  return useCallback(
    ({ authorId, isReportable = true, ...target }) => {
      if (authorId === uid) return [];

      const reportLabel = t(`safety.report.action.${target.targetType}`);
      const reportAction = isReportable && {
        label: reportLabel,
        icon: 'flag-outline',
        isDestructive: true,
        onPress: () => showReportSheet({ title: reportLabel, target, authorId }),
      };
      const blockAction = authorId && {
        label: t(isBlocked(authorId) ? 'safety.unblock.action' : 'safety.block.action', {
          name: getMemberName(authorId),
        }),
        icon: 'ban-outline',
        isDestructive: !isBlocked(authorId),
        onPress: () => toggleBlock(authorId),
      };
      return [reportAction, blockAction].filter(Boolean);
    },
    [uid, t, showReportSheet, getMemberName, isBlocked, toggleBlock],
  );
}
