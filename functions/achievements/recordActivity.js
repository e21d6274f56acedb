import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { COUNTER_BY_ACTIVITY_KIND } from '../shared/badgeRules.js';
import { hasPro } from '../shared/entitlement.js';
import { getLevel } from '../shared/level.js';
import { addPractice } from '../shared/streak.js';
import { grantBadges, readBadges } from './badges.js';

const PRACTICE_KINDS = ['lesson', 'challenge'];

/** An item that was recorded while the member was free has an award of 0, so its XP can still be awarded once. */
function getAwardableXp({ user, award, xp, nowMs }) {
  const isValidAmount = Number.isInteger(xp) && xp > 0;
  return isValidAmount && hasPro(user, nowMs) && !award?.xp ? xp : 0;
}

function getCountedFields(user, kind, nowMs) {
  const counterName = COUNTER_BY_ACTIVITY_KIND[kind];
  return {
    counters: { ...user.counters, [counterName]: (user.counters?.[counterName] ?? 0) + 1 },
    ...(PRACTICE_KINDS.includes(kind) && addPractice(user, nowMs)),
  };
}

/**
 * Counts one activity, awards its `xp` to a Pro member, extends the streak and grants badges, each at most
 * once per (userId, kind, itemId). It runs its own transaction: call it after the activity's write
 * commits, and again when that write is replayed.
 *
 * @returns {Promise<{ awardedXp: number, xp: number, level: number }>} `xp` is the member's total.
 */
export async function recordActivity({ userId, kind, itemId, xp = 0 }) {
  if (!Object.hasOwn(COUNTER_BY_ACTIVITY_KIND, kind)) {
    throw new Error(`kind must be one of ${Object.keys(COUNTER_BY_ACTIVITY_KIND)}, received ${kind}`);
  }
  const userReference = getReference('users', userId);
  const awardReference = getReference('xpAwards', `${userId}_${kind}_${itemId}`);
  const badges = await readBadges();

  return runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const user = await readDocument(userReference, transaction);
    const award = await readDocument(awardReference, transaction);
    if (!user || user.status === 'deleted') return { awardedXp: 0, xp: 0, level: getLevel(0) };

    const awardedXp = getAwardableXp({ user, award, xp, nowMs });
    const totals = { xp: user.xp + awardedXp, level: getLevel(user.xp + awardedXp) };

    if (!award || awardedXp > 0) {
      const changes = { ...totals, ...(!award && getCountedFields(user, kind, nowMs)) };
      const badgeIds = grantBadges(transaction, { user: { ...user, ...changes }, badges, nowMs });
      transaction.update(userReference, { ...changes, badgeIds });
      transaction.set(awardReference, { userId, kind, itemId, xp: awardedXp });
    }
    return { awardedXp, ...totals };
  });
}
