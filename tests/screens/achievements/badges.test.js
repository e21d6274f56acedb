import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { openOwnProfile } from '../../support/screens/accounts';
import { createBadge, deleteCreatedBadges } from '../../support/server/achievements';
import { createDocument, createMember, pressControl, renderApp } from '../../support/app';

const { t } = createI18n('en');

afterEach(deleteCreatedBadges);

test('an unearned badge shows its description and the progress', async () => {
  const badge = await createBadge({ rule: 'lessons >= 10' });
  await openOwnProfile({ counters: { lessons: 7 } });
  await pressControl(t('achievements.badges.title'));

  expect(await screen.findByText(badge.descEn)).toBeOnTheScreen();
  expect(screen.getByText('7 of 10', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an earned badge shows its date', async () => {
  const badge = await createBadge({ rule: 'posts >= 1' });
  const member = await createMember({ badgeIds: [badge.id] });
  await createDocument('userBadges', {
    userId: member.uid,
    badgeId: badge.id,
    earnedAt: new Date(2026, 2, 1),
  });
  await renderApp({ member, route: ['Badges'] });

  expect(await screen.findByText('1 March 2026')).toBeOnTheScreen();
});

test('a mistyped badge does not break the list', async () => {
  await createBadge({
    rule: 'posts >= 1',
    nameEn: 7,
    descEn: null,
    icon: 'no-such-icon',
    sortOrder: 'first',
  });
  await createBadge({ rule: null });
  const validBadge = await createBadge({ rule: 'posts >= 2' });
  await renderApp({ member: await createMember(), route: ['Badges'] });

  expect(await screen.findByText(validBadge.nameEn)).toBeOnTheScreen();
});
