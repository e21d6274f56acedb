import { z } from 'zod';

import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { GROUP_MEMBER_MAX_COUNT } from '../shared/limits.js';
import { assertReachableMembers } from './conversationAccess.js';

export const userIdsSchema = z.array(idSchema).min(1).max(GROUP_MEMBER_MAX_COUNT);

/** Returns the ids in `userIds` that `memberIds` lacks, provided that `callerId` may add them all. */
export async function requireNewMemberIds({ callerId, memberIds, userIds, transaction }) {
  const newMemberIds = [...new Set(userIds)].filter((userId) => !memberIds.includes(userId));
  const memberCount = memberIds.length + newMemberIds.length;
  if (memberCount > GROUP_MEMBER_MAX_COUNT) {
    throw createRefusal(
      'groupFull',
      `a group holds at most ${GROUP_MEMBER_MAX_COUNT} members, received ${memberCount}`,
    );
  }
  await assertReachableMembers({ callerId, userIds: newMemberIds, transaction });
  return newMemberIds;
}
