import { fireEvent, screen, within } from '@testing-library/react-native';

import { createMember, renderApp } from '../support/app';
import { createClip, createProgress, createVideo } from '../support/server/learn';
import { openSegment, waitForVideo } from '../support/screens/learn';

test('check 6: "Open full lesson" on a clip with startSec 312 starts its source at 5:12', async () => {
  const [member, video] = await Promise.all([createMember({ tier: 'pro' }), createVideo()]);
  const clip = await createClip({ sourceItemId: video.id, startSec: 312 });
  await createProgress(member, video, { positionSec: 40 });
  const app = await renderApp({ member });
  await openSegment(app, 'clips');

  const card = within(await screen.findByTestId(`clip-${clip.id}`));
  fireEvent.press(card.getByRole('link', { name: app.t('learn.clip.openFullLesson', { time: '5:12' }) }));

  expect((await waitForVideo(video)).currentTime).toBe(312);
  expect(app.getCurrentRoute().name).toBe('Course');
});
