import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { createBadge, deleteCreatedBadges } from '../../support/server/achievements';
import {
  createDocument,
  createId,
  createMember,
  createPost,
  pressControl,
  renderApp,
  waitForDocument,
} from '../../support/app';

const { t } = createI18n('en');

async function openMemberProfile(userId, viewer) {
  return renderApp({ member: viewer ?? (await createMember()), route: ['Member', { userId }] });
}

afterEach(deleteCreatedBadges);

test('a member’s profile shows their level, badges and posts', async () => {
  const badge = await createBadge({ rule: 'posts >= 1000' });
  const author = await createMember({ xp: 950, badgeIds: [badge.id] });
  const post = await createPost({ authorId: author.uid, kind: 'question' });
  await waitForDocument(`postPreviews/${post.id}`);
  await waitForDocument(`profiles/${author.uid}`, { badgeIds: [badge.id] });
  await openMemberProfile(author.uid);

  expect(await screen.findByText('950 of 1600 XP')).toBeOnTheScreen();
  expect(await screen.findByText(badge.nameEn)).toBeOnTheScreen();
  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

test('the profile of a deleted account is unavailable', async () => {
  await openMemberProfile(createId('deleted'));

  expect(await screen.findByText(t('profile.unavailable'))).toBeOnTheScreen();
});

test('a profile does not reveal that its member blocked the viewer', async () => {
  const [blocker, viewer] = await Promise.all([createMember(), createMember()]);
  await createDocument('blocks', {
    id: `${blocker.uid}_${viewer.uid}`,
    blockerId: blocker.uid,
    blockedId: viewer.uid,
    createdAt: new Date(),
  });
  await openMemberProfile(blocker.uid, viewer);

  expect(await screen.findByText(t('profile.unavailable'))).toBeOnTheScreen();
});

test('a profile offers Unblock after blocking its member from its menu', async () => {
  const author = await createMember();
  await openMemberProfile(author.uid);
  await screen.findByText('0 of 100 XP');
  await pressControl(t('common.more'));
  await pressControl(new RegExp(`Block.*${author.displayName}`));
  await pressControl(t('safety.block.confirm'));

  expect(await screen.findByRole('button', { name: t('profile.blocked.unblock') })).toBeOnTheScreen();
});
