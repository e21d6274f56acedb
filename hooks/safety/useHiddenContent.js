import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  applyToBlockedUserIds,
  applyToHiddenTargetIds,
  BLOCKED_USER_IDS_QUERY_KEY,
  HIDDEN_TARGET_IDS_QUERY_KEY,
  subscribeToBlockedUserIds,
  subscribeToHiddenTargetIds,
} from '../../services/safety/hiddenContent';
import { isPendingSafetyItem } from '../../services/safety/outboxItems';
import { createHiddenFilter } from '../../utils/safety/createHiddenFilter';
import { useLiveQuery } from '../useLiveQuery';
import { useOutboxItems } from '../useOutbox';

/** Returns the previous list while `ids` holds the same values. */
function useStableIds(ids) {
  return useShallow((nextIds) => nextIds)(ids);
}

/** Returns the member's blocks and reports as the server has them, with the unsent changes applied. */
export function useHiddenContent() {
  const { firestore } = useServices().firebase;
  const member = useMember();
  const pendingItems = useOutboxItems(isPendingSafetyItem);
  const blocksQuery = useLiveQuery({
    queryKey: BLOCKED_USER_IDS_QUERY_KEY,
    subscribe: (onData, onError) => subscribeToBlockedUserIds(firestore, member.id, onData, onError),
  });
  const targetsQuery = useLiveQuery({
    queryKey: HIDDEN_TARGET_IDS_QUERY_KEY,
    subscribe: (onData, onError) => subscribeToHiddenTargetIds(firestore, member.id, onData, onError),
  });

  const blockedUserIds = useStableIds(pendingItems.reduce(applyToBlockedUserIds, blocksQuery.data ?? []));
  const hiddenTargetIds = useStableIds(pendingItems.reduce(applyToHiddenTargetIds, targetsQuery.data ?? []));
  // The server's list adds the members who block this one.
  const hiddenUserIds = useStableIds(
    [...new Set([...blockedUserIds, ...(member.hiddenUserIds ?? [])])].sort(),
  );

  const isHidden = useMemo(
    () => createHiddenFilter({ hiddenUserIds, hiddenTargetIds }),
    [hiddenUserIds, hiddenTargetIds],
  );
  return { blockedUserIds, hiddenTargetIds, isHidden, blocksQuery };
}
