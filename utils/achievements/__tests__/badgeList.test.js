import { groupBadges, selectFeaturedBadges } from '../badgeList';

const BADGES = ['a', 'b', 'c', 'd', 'e', 'f'].map((id, index) => ({
  id,
  sortOrder: index,
  rule: 'posts >= 1',
}));

function getIds(badges) {
  return badges.map((badge) => badge.id).join('');
}

test('earned badges keep the order of earning and skip deleted ones', () => {
  expect(getIds(groupBadges(BADGES, ['d', 'deleted', 'a']).earnedBadges)).toBe('da');
});

test('a badge without sortOrder comes last', () => {
  const badges = [{ id: 'z', rule: 'posts >= 1' }, BADGES[1], BADGES[0]];

  expect(getIds(groupBadges(badges).remainingBadges)).toBe('abz');
});

test('a badge with a mistyped rule is not offered', () => {
  expect(groupBadges([{ id: 'z', rule: 'post > one' }]).remainingBadges).toEqual([]);
});

test.each([
  ['the first ones to earn when none is earned', '', 'abcd'],
  ['the earned ones first', 'e', 'eabc'],
  ['the latest three and the next to earn', 'abce', 'bced'],
  ['the latest four when all are earned', 'abcdef', 'cdef'],
])('the featured badges are %s', (_title, earnedIds, expectedIds) => {
  expect(getIds(selectFeaturedBadges(groupBadges(BADGES, [...earnedIds]), 4))).toBe(expectedIds);
});
