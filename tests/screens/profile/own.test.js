import { screen } from '@testing-library/react-native';

import { getWeekIndex } from '../../../functions/shared/streak';
import { createI18n } from '../../../i18n/createI18n';
import { openOwnProfile } from '../../support/screens/accounts';

const { t } = createI18n('en');
const THIS_WEEK = getWeekIndex(Date.now());

test('the profile shows the level and the XP towards the next one', async () => {
  await openOwnProfile({ tier: 'pro', xp: 620 });

  expect(screen.getByText('Level 3')).toBeOnTheScreen();
  expect(screen.getByText('620 of 900 XP')).toBeOnTheScreen();
});

test.each([
  ['a current streak', { streakWeeks: 4, practiceWeeks: [THIS_WEEK] }, '4 weeks of practice in a row'],
  ['a lapsed streak', { streakWeeks: 4, practiceWeeks: [THIS_WEEK - 2] }, 'Your streak has ended'],
  ['no practice', {}, 'No streak yet'],
])('the streak card describes %s', async (_name, fields, expectedText) => {
  await openOwnProfile(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['member', []],
  ['mentor', ['review.queue']],
  ['moderator', ['review.queue', 'profile.moderation']],
])('the profile offers a %s the queues %j', async (role, expectedKeys) => {
  await openOwnProfile({ role });

  expect(['review.queue', 'profile.moderation'].filter((key) => screen.queryByText(t(key)))).toEqual(
    expectedKeys,
  );
});
