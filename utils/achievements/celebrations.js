/**
 * Returns what to celebrate between two states of one member, in order: `{ type: 'xp', gainedXp }` or
 * `{ type: 'level', level, gainedXp }`, then `{ type: 'badge', badgeId }` for each new badge.
 */
export function getCelebrations(previousMember, member) {
  const gainedXp = member.xp - previousMember.xp;
  const xpCelebration =
    member.level > previousMember.level
      ? { key: `level:${member.level}`, type: 'level', level: member.level, gainedXp }
      : { key: `xp:${member.xp}`, type: 'xp', gainedXp };
  const badgeCelebrations = (member.badgeIds ?? [])
    .filter((badgeId) => !previousMember.badgeIds?.includes(badgeId))
    .map((badgeId) => ({ key: `badge:${badgeId}`, type: 'badge', badgeId }));

  return gainedXp > 0 ? [xpCelebration, ...badgeCelebrations] : badgeCelebrations;
}
