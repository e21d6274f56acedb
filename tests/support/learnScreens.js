import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAudioPlayer } from './fakes/expoAudio';
import { getVideoPlayer } from './fakes/expoVideo';
import { waitUntil } from './waitUntil';

/** Matches a label or text that contains `title`, which may be wrapped in direction marks. */
export function matchTitle(title) {
  return new RegExp(title);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** The controls of a playing video hide after a delay. */
export function showVideoControls({ t }) {
  const showControlsButton = screen.queryByRole('button', { name: t('playback.showControls') });
  if (showControlsButton) fireEvent.press(showControlsButton);
}

export function pressVideoControl(app, name) {
  showVideoControls(app);
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function openSegment(app, segment) {
  app.openTab('Learn');
  fireEvent.press(await screen.findByRole('tab', { name: app.t(`learn.segments.${segment}`) }));
}

function waitUntilPlaying(getPlayer, url) {
  return waitUntil(() => {
    const player = getPlayer();
    return player?.source?.uri === url && player.playing ? player : null;
  });
}

export function waitForVideo(video) {
  return waitUntilPlaying(getVideoPlayer, video.mediaUrl);
}

/** Presses Listen in the open reader, and returns the playing audio player. */
export async function startVoiceOver({ t }, lesson) {
  await pressButton(t('learn.lesson.listen'));
  return waitUntilPlaying(getAudioPlayer, lesson.audioUrl);
}

export function playSeconds(player, seconds) {
  return act(() => player.advanceTime(seconds));
}
