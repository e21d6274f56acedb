import { getHiddenTargetId } from '../../functions/shared/safety';

function getUserTargetId(userId) {
  return getHiddenTargetId({ targetType: 'user', targetId: userId });
}

/** Returns the uids among `hiddenTargetIds`: the members who were reported. */
export function getReportedUserIds(hiddenTargetIds) {
  const prefix = getUserTargetId('');
  return hiddenTargetIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
}

/** Returns `isHidden({ authorId, targetType?, targetId? })`. A hidden member hides all that they wrote. */
export function createHiddenFilter({ hiddenUserIds, hiddenTargetIds }) {
  const hiddenIds = new Set([...hiddenUserIds.map(getUserTargetId), ...hiddenTargetIds]);

  return function isHidden({ authorId, targetType, targetId }) {
    return (
      hiddenIds.has(getUserTargetId(authorId)) || hiddenIds.has(getHiddenTargetId({ targetType, targetId }))
    );
  };
}
