import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getHiddenTargetId } from '../../functions/shared/safety';
import { callFunction } from '../firebase/callFunction';
import {
  applyToBlockedUserIds,
  applyToHiddenTargetIds,
  BLOCKED_USER_IDS_QUERY_KEY,
  HIDDEN_TARGET_IDS_QUERY_KEY,
} from './hiddenContent';

/** A listener can lag behind the delivery, and the content must not show in between. */
function createCacheUpdater({ type, queryKey, applyItem }) {
  return ({ payload, queryClient }) =>
    queryClient.setQueryData(queryKey, (ids = []) => applyItem(ids, { type, payload }));
}

const HIDDEN_TARGET_CACHE = { queryKey: HIDDEN_TARGET_IDS_QUERY_KEY, applyItem: applyToHiddenTargetIds };

export default {
  /** The payload is `{ userId, isBlocked }`. */
  block: {
    isBackground: true,
    keepsLastOnly: true,
    sendItem({ payload: { userId, isBlocked }, firebase, uid }) {
      const reference = doc(firebase.firestore, 'blocks', `${uid}_${userId}`);
      if (!isBlocked) return deleteDoc(reference);
      return setDoc(reference, { blockerId: uid, blockedId: userId, createdAt: serverTimestamp() });
    },
    onSent: createCacheUpdater({
      type: 'block',
      queryKey: BLOCKED_USER_IDS_QUERY_KEY,
      applyItem: applyToBlockedUserIds,
    }),
  },

  /** The payload is the input of createReport, without `reportId`. */
  report: {
    isBackground: true,
    sendItem: ({ id, payload, firebase }) =>
      callFunction(firebase.functions, 'createReport', { ...payload, reportId: id }),
    onSent: createCacheUpdater({ type: 'report', ...HIDDEN_TARGET_CACHE }),
  },

  /** The payload is `{ targetType, targetId }`. */
  unhide: {
    isBackground: true,
    sendItem: ({ payload, firebase, uid }) =>
      deleteDoc(doc(firebase.firestore, 'users', uid, 'hiddenTargets', getHiddenTargetId(payload))),
    onSent: createCacheUpdater({ type: 'unhide', ...HIDDEN_TARGET_CACHE }),
  },
};
