import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { recordActivity } from '../../../functions/achievements/recordActivity';
import { HOUR_MS } from '../../../functions/shared/time';
import { CELEBRATION_DURATIONS_MS } from '../../../hooks/achievements/useCelebration';
import { openOwnProfile } from '../../support/screens/accounts';
import { createBadge, deleteCreatedBadges } from '../../support/server/achievements';
import { pressControl, waitUntil } from '../../support/app';

async function completeLesson(memberFields) {
  const { app, member } = await openOwnProfile(memberFields);
  await recordActivity({ userId: member.uid, kind: 'lesson', itemId: 'lesson', xp: 20 });
  return app;
}

// A celebration times out, so a query for its text would race the timer.
function expectAnnouncement(expectedText) {
  return waitUntil(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText),
  );
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});
afterEach(deleteCreatedBadges);

test('new XP is celebrated', async () => {
  await completeLesson({ tier: 'pro' });

  await expectAnnouncement('+20 XP');
});

test('a level-up is celebrated with its XP', async () => {
  await completeLesson({ tier: 'pro', xp: 380 });

  await expectAnnouncement('You reached level 3. +20 XP');
});

test('a new badge is celebrated', async () => {
  await createBadge({ rule: 'lessons >= 1' });
  await completeLesson();

  await expectAnnouncement(expect.stringContaining('New badge'));
});

test('a tap on the scrim dismisses the card before its timeout', async () => {
  const duration = jest.replaceProperty(CELEBRATION_DURATIONS_MS, 'level', HOUR_MS);
  const { t } = await completeLesson({ tier: 'pro', xp: 380 });
  await screen.findByText('You reached level 3');

  await pressControl(t('achievements.celebration.dismiss'));
  duration.restore();

  expect(screen.queryAllByText('You reached level 3').length).toBe(0);
});
