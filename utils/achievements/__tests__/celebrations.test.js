import { getCelebrations } from '../celebrations';

const MEMBER = { xp: 340, level: 2, badgeIds: ['first-post'] };

test('an unchanged member has nothing to celebrate', () => {
  expect(getCelebrations(MEMBER, { ...MEMBER })).toEqual([]);
});

test('new XP is celebrated', () => {
  expect(getCelebrations(MEMBER, { ...MEMBER, xp: 360 })).toMatchObject([{ type: 'xp', gainedXp: 20 }]);
});

test('a level-up carries its XP in one celebration', () => {
  expect(getCelebrations(MEMBER, { ...MEMBER, xp: 400, level: 3 })).toMatchObject([
    { type: 'level', level: 3, gainedXp: 60 },
  ]);
});

test('each new badge follows the XP', () => {
  const member = { ...MEMBER, xp: 360, badgeIds: ['first-post', 'first-lesson', 'four-week-streak'] };

  expect(getCelebrations(MEMBER, member)).toMatchObject([
    { type: 'xp' },
    { badgeId: 'first-lesson' },
    { badgeId: 'four-week-streak' },
  ]);
});

test('a correction that lowers XP is not celebrated', () => {
  expect(getCelebrations(MEMBER, { ...MEMBER, xp: 0, level: 1 })).toEqual([]);
});
