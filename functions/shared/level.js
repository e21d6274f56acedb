const XP_PER_LEVEL_SQUARED = 100;

export function getLevel(xp) {
  return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1;
}

/** Returns the XP total at which `level` starts. */
export function getLevelStartXp(level) {
  return (level - 1) ** 2 * XP_PER_LEVEL_SQUARED;
}
