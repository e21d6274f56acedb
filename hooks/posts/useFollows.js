import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  FOLLOWS_QUERY_KEY,
  FOLLOW_MAX_COUNT,
  applyFollow,
  fetchFollowedSpaceIds,
} from '../../services/posts/spaces';
import { useOutboxItems } from '../useOutbox';
import { useOverlays } from '../useOverlays';

/** `followedSpaceIds` includes queued changes, and is undefined until `query` has data. */
export function useFollows() {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const { uid, outbox } = useAccount();
  const { showToast, showError } = useOverlays();
  const query = useQuery({
    queryKey: FOLLOWS_QUERY_KEY,
    queryFn: () => fetchFollowedSpaceIds(firestore, uid),
  });
  const queuedItems = useOutboxItems((item) => item.type === 'setFollow' && item.status === 'pending');

  const followedSpaceIds = useMemo(
    () =>
      query.data && queuedItems.reduce((spaceIds, item) => applyFollow(spaceIds, item.payload), query.data),
    [query.data, queuedItems],
  );

  function setFollow(spaceId, isOn) {
    if (isOn && followedSpaceIds.length >= FOLLOW_MAX_COUNT) {
      showToast(t('posts.space.followLimit', { maxCount: FOLLOW_MAX_COUNT }), { tone: 'danger' });
      return;
    }
    outbox
      .enqueueItem({ type: 'setFollow', targetKey: `setFollow:${spaceId}`, payload: { spaceId, isOn } })
      .catch(showError);
  }

  return { query, followedSpaceIds, setFollow };
}
