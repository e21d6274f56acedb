import { getHiddenTargetId } from '../../functions/shared/safety';

const SAFETY_ITEM_TYPES = ['block', 'report', 'unhide'];

export function isPendingSafetyItem(item) {
  return item.status === 'pending' && SAFETY_ITEM_TYPES.includes(item.type);
}

export function buildBlockItem(userId, isBlocked) {
  return { type: 'block', targetKey: `block:${userId}`, payload: { userId, isBlocked } };
}

/** `report` is `{ targetType, targetId, postId?, conversationId?, reason, note }`. */
export function buildReportItem(report) {
  return { type: 'report', targetKey: `report:${getHiddenTargetId(report)}`, payload: report };
}

/** Shows a reported member again. It shares the report's `targetKey`, so it cannot overtake it. */
export function buildUnhideItem(userId) {
  const payload = { targetType: 'user', targetId: userId };
  return { type: 'unhide', targetKey: `report:${getHiddenTargetId(payload)}`, payload };
}
