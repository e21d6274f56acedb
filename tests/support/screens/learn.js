import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../app/controls';
import { getAudioPlayer } from '../fakes/expoAudio';
import { getVideoPlayer } from '../fakes/expoVideo';
import { waitUntil } from '../core/waitUntil';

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
  await pressControl(app.t(`learn.segments.${segment}`), 'tab');
}

async function waitUntilPlaying(getPlayer, url) {
  await waitUntil(() => getPlayer()?.source?.uri === url && getPlayer().playing);
  // React renders the player's events in a later task.
  await act(async () => {});
  return getPlayer();
}

export function waitForVideo(video) {
  return waitUntilPlaying(getVideoPlayer, video.mediaUrl);
}

/** Presses Listen in the open reader, and returns the playing audio player. */
export async function startVoiceOver({ t }, lesson) {
  await pressControl(t('learn.lesson.listen'));
  return waitUntilPlaying(getAudioPlayer, lesson.audioUrl);
}

export function playSeconds(player, seconds) {
  return act(() => player.advanceTime(seconds));
}

/** Returns the direction of the nearest DirectionView around `element`. */
export function getLayoutDirection(element) {
  return element.props.dir ?? getLayoutDirection(element.parent);
}
