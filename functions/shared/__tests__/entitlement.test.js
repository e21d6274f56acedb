import { hasPro, isGated } from '../entitlement.js';

const NOW_MS = 1000;

test.each([
  ['a Pro member before proUntil', { role: 'member', tier: 'pro', proUntil: 1001 }, true],
  ['a Pro member at proUntil', { role: 'member', tier: 'pro', proUntil: 1000 }, false],
  ['a Pro member without proUntil', { role: 'member', tier: 'pro' }, false],
  ['a free member with a future proUntil', { role: 'member', tier: 'free', proUntil: 1001 }, false],
  ['a mentor on the free tier', { role: 'mentor', tier: 'free' }, true],
  ['a moderator on the free tier', { role: 'moderator', tier: 'free' }, true],
])('hasPro for %s', (_description, user, expected) => {
  expect(hasPro(user, NOW_MS)).toBe(expected);
});

test.each([[{}], [{ proOnly: 'false' }], [null]])('the item %j is gated', (item) => {
  expect(isGated(item)).toBe(true);
});

test('an item with proOnly false is not gated', () => {
  expect(isGated({ proOnly: false })).toBe(false);
});
