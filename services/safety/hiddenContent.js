import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { getHiddenTargetId, HIDDEN_MEMBER_MAX_COUNT } from '../../functions/shared/safety';
import { subscribeToDocuments } from '../firebase/documents';

const HIDDEN_TARGET_MAX_COUNT = 500;

/** The uids that the member blocks, newest first. */
export const BLOCKED_USER_IDS_QUERY_KEY = ['blockedUserIds'];
/** The ids (see getHiddenTargetId) of what the member has reported, newest first. */
export const HIDDEN_TARGET_IDS_QUERY_KEY = ['hiddenTargetIds'];

export function subscribeToBlockedUserIds(firestore, uid, onData, onError) {
  const blocksQuery = query(
    collection(firestore, 'blocks'),
    where('blockerId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(HIDDEN_MEMBER_MAX_COUNT),
  );
  return subscribeToDocuments(
    blocksQuery,
    (blocks) => onData(blocks.map((block) => block.blockedId)),
    onError,
  );
}

export function subscribeToHiddenTargetIds(firestore, uid, onData, onError) {
  const targetsQuery = query(
    collection(firestore, 'users', uid, 'hiddenTargets'),
    orderBy('createdAt', 'desc'),
    limit(HIDDEN_TARGET_MAX_COUNT),
  );
  return subscribeToDocuments(targetsQuery, (targets) => onData(targets.map((target) => target.id)), onError);
}

function setListed(ids, id, isListed) {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isListed ? [id, ...otherIds] : otherIds;
}

// Each function returns its list as it is once the outbox item `{ type, payload }` has been delivered.

export function applyToBlockedUserIds(userIds, { type, payload }) {
  return type === 'block' ? setListed(userIds, payload.userId, payload.isBlocked) : userIds;
}

export function applyToHiddenTargetIds(targetIds, { type, payload }) {
  return type === 'block' ? targetIds : setListed(targetIds, getHiddenTargetId(payload), type === 'report');
}
