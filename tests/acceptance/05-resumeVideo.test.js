import { screen } from '@testing-library/react-native';

import { createMember, pressControl, renderApp, waitForDocument } from '../support/app';
import { createCourse, createVideo, getProgressPath } from '../support/server/learn';
import { playSeconds, waitForVideo } from '../support/screens/learn';

async function watchFortySeconds() {
  const member = await createMember({ tier: 'pro' });
  const course = await createCourse({ proOnly: true });
  const video = await createVideo({ courseId: course.id });
  const app = await renderApp({ member, route: ['Course', { courseId: course.id }] });

  await pressControl(app.t('learn.course.playItem', { title: video.title }));
  const player = await waitForVideo(video);
  await playSeconds(player, 40);
  return { member, video, app, player };
}

test('check 5: a video shrinks to the mini player while browsing, and reopens at 40 s', async () => {
  const { video, app, player } = await watchFortySeconds();

  app.goBack();
  app.openTab('Live');

  expect(await screen.findByTestId('mini-player')).toHaveTextContent(/0:40 \/ 10:00/);
  expect(player.playing).toBe(true);

  await pressControl(app.t('playback.expand', { title: video.title }));

  expect(app.getCurrentRoute().name).toBe('Course');
  expect(screen.queryByTestId('mini-player')).toBeNull();
  expect(player).toMatchObject({ playing: true, currentTime: 40 });
});

test('check 5: after a restart the video resumes at 40 s', async () => {
  const { member, video, app } = await watchFortySeconds();
  await waitForDocument(getProgressPath(member, video), { positionSec: 40 });

  await app.restartApp();
  app.navigateTo('Course', { itemId: video.id });

  expect((await waitForVideo(video)).currentTime).toBe(40);
});
