import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { recordActivity } from '../../../functions/achievements/recordActivity';
import { openOwnProfile } from '../../support/accountsScreens';
import { createBadge, deleteCreatedBadges } from '../../support/achievements';
import { waitUntil } from '../../support/app';

afterEach(deleteCreatedBadges);

// A celebration leaves by itself, so these tests read its announcement instead of racing it on screen.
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
