import { getLevel, getLevelStartXp } from '../level.js';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

test('level 4 starts at 900 XP', () => {
  expect(getLevelStartXp(4)).toBe(900);
});
