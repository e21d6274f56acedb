import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { recordActivity } from '../../functions/achievements/recordActivity';
import { getWeekIndex } from '../../functions/shared/streak';
import { createI18n } from '../../i18n/createI18n';
import { pressButtonOnceEnabled } from '../support/accountsScreens';
import { createBadge, deleteCreatedBadges } from '../support/achievements';
import {
  createDocument,
  createId,
  createMember,
  createPost,
  fillField,
  getDocument,
  pressControl,
  queuePickedImages,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';

const { t } = createI18n('en');
const THIS_WEEK = getWeekIndex(Date.now());

async function openOwnProfile(fields) {
  const member = await createMember(fields);
  const app = await renderApp({ member });
  app.openTab('Profile');
  await screen.findByText(member.displayName);
  return { app, member };
}

async function openEditProfile(fields) {
  const profile = await openOwnProfile(fields);
  await pressControl(t('profile.edit.title'));
  return profile;
}

async function openMemberProfile(userId, viewer) {
  return renderApp({ member: viewer ?? (await createMember()), route: ['Member', { userId }] });
}

afterEach(deleteCreatedBadges);

describe('the member’s own profile', () => {
  test('shows the level and the XP towards the next one', async () => {
    await openOwnProfile({ tier: 'pro', xp: 620 });

    expect(screen.getByText('Level 3')).toBeOnTheScreen();
    expect(screen.getByText('620 of 900 XP')).toBeOnTheScreen();
  });

  test.each([
    ['a current streak', { streakWeeks: 4, practiceWeeks: [THIS_WEEK] }, '4 weeks of practice in a row'],
    ['a lapsed streak', { streakWeeks: 4, practiceWeeks: [THIS_WEEK - 2] }, 'Your streak has ended'],
    ['no practice', {}, 'No streak yet'],
  ])('reads correctly with %s', async (_name, fields, expectedText) => {
    await openOwnProfile(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['member', []],
    ['mentor', ['review.queue']],
    ['moderator', ['review.queue', 'profile.moderation']],
  ])('offers a %s the queues %j', async (role, expectedKeys) => {
    await openOwnProfile({ role });

    expect(['review.queue', 'profile.moderation'].filter((key) => screen.queryByText(t(key)))).toEqual(
      expectedKeys,
    );
  });
});

describe('badges', () => {
  test('one still to earn shows how, and the progress', async () => {
    const badge = await createBadge({ rule: 'lessons >= 10' });
    await openOwnProfile({ counters: { lessons: 7 } });
    await pressControl(t('achievements.badges.title'));

    expect(await screen.findByText(badge.descEn)).toBeOnTheScreen();
    expect(screen.getByText('7 of 10', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('an earned one shows its date', async () => {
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
});

// A celebration leaves by itself, so these tests read its announcement instead of racing it on screen.
describe('celebrations', () => {
  async function expectCelebration(memberFields, expectedText) {
    const { member } = await openOwnProfile(memberFields);
    await recordActivity({ userId: member.uid, kind: 'lesson', itemId: 'lesson', xp: 20 });
    await waitUntil(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText),
    );
  }

  test('new XP is celebrated', () => expectCelebration({ tier: 'pro' }, '+20 XP'));

  test('a level-up is celebrated with its XP', () =>
    expectCelebration({ tier: 'pro', xp: 380 }, 'You reached level 3. +20 XP'));

  test('a new badge is celebrated', async () => {
    await createBadge({ rule: 'lessons >= 1' });
    await expectCelebration({}, expect.stringContaining('New badge'));
  });
});

describe('editing the profile', () => {
  test('a name with markup is saved and shown as typed', async () => {
    const { app, member } = await openEditProfile();
    await fillField(t('accounts.displayName'), '<b>x</b> {{count}}');
    await pressButtonOnceEnabled(t('common.save'));
    await waitUntil(() => app.getCurrentRoute().name === 'Profile');

    expect(await screen.findByText('<b>x</b> {{count}}')).toBeOnTheScreen();
    await waitForDocument(`profiles/${member.uid}`, { displayName: '<b>x</b> {{count}}' });
  });

  test('a new picture is uploaded and the old file removed', async () => {
    const { app, member } = await openEditProfile({ avatarUrl: 'file:///media/old.webp' });
    const removeMedia = jest.spyOn(app.services.mediaStore, 'remove');
    queuePickedImages(1);
    await pressControl(t('profile.edit.choosePicture'));
    await pressButtonOnceEnabled(t('common.save'));

    await waitUntil(() => expect(removeMedia).toHaveBeenCalledWith('file:///media/old.webp'));
    expect((await getDocument(`users/${member.uid}`)).avatarUrl).toMatch(/avatar-/);
  });

  test('the picture can be removed', async () => {
    const { member } = await openEditProfile({ avatarUrl: 'file:///media/old.webp' });
    await pressControl(t('profile.edit.removePicture'));
    await pressButtonOnceEnabled(t('common.save'));

    await waitForDocument(`users/${member.uid}`, { avatarUrl: null });
  });

  test('a failed upload is shown and keeps the typed name', async () => {
    const { app } = await openEditProfile();
    jest.spyOn(app.services.mediaStore, 'upload').mockRejectedValue(new Error('upload failed'));
    queuePickedImages(1);
    await pressControl(t('profile.edit.choosePicture'));
    await screen.findByRole('button', { name: t('profile.edit.removePicture') });
    await fillField(t('accounts.displayName'), 'Layla');
    await pressButtonOnceEnabled(t('common.save'));

    expect(await screen.findByText(t('refusals.unknown'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Layla')).toBeOnTheScreen();
  });

  test('leaving with changes asks first', async () => {
    const { app } = await openEditProfile();
    await fillField(t('accounts.displayName'), 'Layla');
    await pressControl(t('common.close'));
    await screen.findByText(t('profile.edit.discardTitle'));

    expect(app.getCurrentRoute().name).toBe('EditProfile');
    await pressControl(t('profile.edit.discard'));
    await waitUntil(() => app.getCurrentRoute().name === 'Profile');
  });
});

describe('another member’s profile', () => {
  test('shows their level, badges and posts', async () => {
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

  test('is unavailable after their account is deleted', async () => {
    await openMemberProfile(createId('deleted'));

    expect(await screen.findByText(t('profile.unavailable'))).toBeOnTheScreen();
  });

  test('does not reveal that they blocked the viewer', async () => {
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

  test('offers Unblock after blocking them from its menu', async () => {
    const author = await createMember();
    await openMemberProfile(author.uid);
    await screen.findByText('0 of 100 XP');
    await pressControl(t('common.more'));
    await pressControl(new RegExp(`Block.*${author.displayName}`));
    await pressControl(t('safety.block.confirm'));

    expect(await screen.findByRole('button', { name: t('profile.blocked.unblock') })).toBeOnTheScreen();
  });
});
