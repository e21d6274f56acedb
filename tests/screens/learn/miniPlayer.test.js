import { act, fireEvent, screen } from '@testing-library/react-native';

import { SPACING } from '../../../constants/theme';
import { createMember, pressControl, renderApp } from '../../support/app';
import { createLesson, createMediaUrl, createVideo } from '../../support/server/learn';
import { openSegment, showVideoControls, startVoiceOver, waitForVideo } from '../../support/screens/learn';

const BAR_LAYOUT = { nativeEvent: { layout: { height: 83 } } };
const PRIMITIVE_NAMES = ['View', 'Text', 'PlayerText', 'DirectionView', 'ProgressBar'];

async function openVideo() {
  const [member, video] = await Promise.all([createMember(), createVideo()]);
  const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
  return { app, player: await waitForVideo(video) };
}

/** The ticks are synchronous and the first one flushes pending work, so no network response is counted. */
async function getNamesRenderedByTick(player) {
  const emitTick = (currentTime) => act(() => player.dispatchEvent('timeUpdate', { currentTime }));
  emitTick(1);
  const { rerendersByName } = await global.renderProbe.measureRenders(() => void emitTick(2));
  return Object.keys(rerendersByName).filter((name) => !PRIMITIVE_NAMES.includes(name));
}

test('a tick on the course screen re-renders only the seek bar', async () => {
  const { app, player } = await openVideo();
  showVideoControls(app);

  expect(await getNamesRenderedByTick(player)).toEqual(['SeekBar', 'SliderComponent', 'RNCSlider']);
});

test('a tick while browsing re-renders only the time and the bar of the mini player', async () => {
  const { app, player } = await openVideo();

  await openSegment(app, 'courses');

  expect(await getNamesRenderedByTick(player)).toEqual(['MiniPlayerTime', 'MiniPlayerProgress']);
});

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

test('an ended video shows its full length although its last tick was earlier', async () => {
  const { app, player } = await openVideo();
  app.goBack();

  act(() => player.dispatchEvent('playToEnd'));

  expect(screen.getByTestId('mini-player')).toHaveTextContent(/10:00 \/ 10:00/);
});

test('closing the mini player stops the video', async () => {
  const { app, player } = await openVideo();
  app.goBack();

  await pressControl(app.t('playback.close'));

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
