import { fireEvent, screen, within } from '@testing-library/react-native';

import { createId, createMember, pressControl, renderApp, waitUntil } from '../../support/app';
import { createClip, createCourse, createVideo } from '../../support/server/learn';
import { openSegment, playSeconds, waitForVideo } from '../../support/screens/learn';

async function pressClip(videoFields) {
  const [member, video] = await Promise.all([createMember(), createVideo(videoFields)]);
  const clip = await createClip({ sourceItemId: video.id, startSec: 312, endSec: 320 });
  const app = await renderApp({ member });
  await openSegment(app, 'clips');
  await pressControl(app.t('learn.course.playItem', { title: clip.title }));
  return { app, clip, video };
}

test('a clip starts at its startSec', async () => {
  const { video } = await pressClip();

  expect((await waitForVideo(video)).currentTime).toBe(312);
});

test('a clip stops at its endSec', async () => {
  const { video } = await pressClip();
  const player = await waitForVideo(video);

  await playSeconds(player, 60);

  expect(player).toMatchObject({ playing: false, currentTime: 320 });
});

test('a clip stops when the member leaves the tab', async () => {
  const { app, video } = await pressClip();
  const player = await waitForVideo(video);

  app.openTab('Home');

  expect(player.playing).toBe(false);
});

test('the full lesson of a playing clip plays on past the end of the clip', async () => {
  const { clip, video } = await pressClip();
  await waitForVideo(video);

  fireEvent.press(within(screen.getByTestId(`clip-${clip.id}`)).getByRole('link'));
  const player = await waitForVideo(video);
  await playSeconds(player, 9);

  expect(player).toMatchObject({ playing: true, currentTime: 321, mountedViewCount: 1 });
});

test('a clip of a gated video leads a free member to the paywall', async () => {
  const course = await createCourse({ proOnly: true });

  const { app } = await pressClip({ courseId: course.id });

  await waitUntil(() => app.getCurrentRoute().name === 'Paywall');
});

test('clips with a missing source or mistyped fields do not break the list', async () => {
  const [member, video] = await Promise.all([createMember(), createVideo()]);
  const orphanClip = await createClip({ sourceItemId: createId() });
  await createClip({ sourceItemId: 42 });
  const mistypedClip = await createClip({ sourceItemId: video.id, title: {}, thumbUrl: 3, startSec: '75' });
  const app = await renderApp({ member });

  await openSegment(app, 'clips');

  expect(await screen.findByTestId(`clip-${mistypedClip.id}`)).toHaveTextContent(/Untitled.*1:15/);
  expect(screen.queryByTestId(`clip-${orphanClip.id}`)).toBeNull();
});
