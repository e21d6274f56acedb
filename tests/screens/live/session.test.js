import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time';
import { createMember, pressControl, renderApp } from '../../support/app';
import { createLiveSession, updateLiveSession } from '../../support/server/live';
import { openSession, waitForReminders } from '../../support/screens/practice';

test.each([
  ['RSVP', 3 * HOUR_MS, 'live.rsvp'],
  ['Join', -10 * MINUTE_MS, 'live.join'],
])('%s on a Pro session leads a free member to the paywall', async (_action, startsInMs, labelKey) => {
  const app = await openSession(await createLiveSession({ proOnly: true, startsInMs }));

  await pressControl(app.t(labelKey));

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Paywall'));
});

test('a shared link opens its session', async () => {
  const session = await createLiveSession();
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const app = await openSession(session);
  await pressControl(app.t('common.share'));
  const sharedUrl = shareSpy.mock.lastCall[0].message.split('\n').at(-1);

  await renderApp({ member: await createMember(), initialUrl: sharedUrl });

  expect(await screen.findByText(session.title)).toBeOnTheScreen();
});

test('an RSVP that the server refuses is rolled back with the reason', async () => {
  const session = await createLiveSession();
  const app = await openSession(session);
  await screen.findByText(session.title);
  await updateLiveSession(session, { startsAt: new Date(Date.now() - DAY_MS) });

  await pressControl(app.t('live.rsvp'));

  expect(await screen.findByText(app.t('refusals.sessionEnded'))).toBeOnTheScreen();
  await waitForReminders(app, []);
});
