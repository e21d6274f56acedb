import { fireEvent, screen } from '@testing-library/react-native';

import { SPACING } from '../../constants/theme';
import { createMember, renderApp } from '../support/app';
import { createLesson, createMediaUrl, createVideo } from '../support/learnFactories';
import { playSeconds, pressButton, startVoiceOver, waitForVideo } from '../support/learnScreens';

const BAR_LAYOUT = { nativeEvent: { layout: { height: 83 } } };
const TIMELINE_COMPONENT_NAMES = ['SeekBar', 'MiniPlayerTime', 'MiniPlayerProgress'];

async function openVideo() {
  const [member, video] = await Promise.all([createMember(), createVideo()]);
  const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
  return { app, player: await waitForVideo(video) };
}

/** Returns the outermost components that re-render during a second of playback. */
async function getTickRenderRoots(player) {
  const { renderRootNames } = await global.renderProbe.measureRenders(() => playSeconds(player, 1));
  return [...renderRootNames];
}

test('the mini player floats above the tab bar', async () => {
  const { app } = await openVideo();
  app.goBack();

  fireEvent(screen.getByRole('tab', { name: app.t('tabs.Learn') }), 'layout', BAR_LAYOUT);

  expect(screen.getByTestId('mini-player')).toHaveStyle({ bottom: 83 + SPACING.sm });
});

test('the mini player floats above the footer of a screen', async () => {
  const lesson = await createLesson({ audioUrl: createMediaUrl('m4a') });
  const { app } = await openVideo();
  app.navigateTo('Lesson', { lessonId: lesson.id });

  fireEvent(await screen.findByRole('button', { name: app.t('learn.lesson.listen') }), 'layout', BAR_LAYOUT);

  expect(screen.getByTestId('mini-player')).toHaveStyle({ bottom: 83 + SPACING.sm });
});

test('shrinking to the mini player keeps the same video view', async () => {
  const { app } = await openVideo();
  const videoView = screen.getByTestId('video-view');

  app.goBack();

  expect(screen.getByTestId('video-view') === videoView).toBe(true);
});

test('closing the mini player stops the video', async () => {
  const { app, player } = await openVideo();
  app.goBack();

  await pressButton(app.t('playback.close'));

  expect(player.playing).toBe(false);
  expect(screen.queryByTestId('mini-player')).toBeNull();
});

test('a voice-over replaces the video in the mini player', async () => {
  const lesson = await createLesson({ audioUrl: createMediaUrl('m4a') });
  const { app, player } = await openVideo();
  app.navigateTo('Lesson', { lessonId: lesson.id });

  await startVoiceOver(app, lesson);

  expect(player.playing).toBe(false);
  expect(screen.queryByTestId('video-view')).toBeNull();
});
