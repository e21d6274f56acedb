import { createHiddenFilter, getReportedUserIds } from '../createHiddenFilter';

const hiddenTargetIds = ['comment_7', 'user_reported'];
const isHidden = createHiddenFilter({ hiddenUserIds: ['blocked'], hiddenTargetIds });

test.each([
  ['a blocked member', { authorId: 'blocked' }],
  ["a blocked member's post", { authorId: 'blocked', targetType: 'post', targetId: '1' }],
  ["a reported member's message", { authorId: 'reported', targetType: 'message', targetId: '1' }],
  ['a reported comment', { authorId: 'layla', targetType: 'comment', targetId: '7' }],
])('%s is hidden', (_description, item) => {
  expect(isHidden(item)).toBe(true);
});

test.each([
  ['the author of a reported comment', { authorId: 'layla' }],
  ['a post with the id of a reported comment', { authorId: 'layla', targetType: 'post', targetId: '7' }],
  ["a former member's post", { authorId: null, targetType: 'post', targetId: '1' }],
])('%s is not hidden', (_description, item) => {
  expect(isHidden(item)).toBe(false);
});

test('getReportedUserIds returns only the members', () => {
  expect(getReportedUserIds(hiddenTargetIds)).toEqual(['reported']);
});
