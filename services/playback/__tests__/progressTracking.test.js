import { getVideoPlayer } from '../../../tests/support/fakes/expoVideo';
import { setMediaResponse } from '../../../tests/support/fakes/FakeMediaPlayer';
import {
  createMedium,
  createTestController,
  startMedium,
} from '../../../tests/support/fakes/playbackController';

let playback;
let onProgress;
let medium;

beforeEach(() => {
  ({ playback, onProgress } = createTestController());
  medium = createMedium('video');
});

function getReports() {
  return onProgress.mock.calls.map(([progress]) => progress);
}

async function playSeconds(seconds) {
  await startMedium(playback.video, medium);
  await getVideoPlayer().advanceTime(seconds);
}

test('progress is reported every 10 seconds', async () => {
  await playSeconds(35);

  expect(getReports().map((progress) => progress.positionSec)).toEqual([10, 20, 30]);
});

test.each([
  ['a pause', () => playback.video.pausePlayback()],
  ['closing the player', () => playback.video.stopPlayback()],
  ['backgrounding', () => playback.handleAppStateChange('background')],
  ['starting another video', () => playback.video.playMedium(createMedium('video'))],
  ['starting a voice-over', () => playback.audio.playMedium(createMedium('voiceOver'))],
])('%s reports the position reached', async (_description, interruptPlayback) => {
  await playSeconds(4);

  interruptPlayback();

  expect(getReports()).toMatchObject([{ medium, positionSec: 4, playedRanges: [0, 4] }]);
});

test('seconds that a seek skipped are not reported as played', async () => {
  await playSeconds(3);

  playback.video.seekTo(500);
  await getVideoPlayer().advanceTime(2);
  playback.video.pausePlayback();

  expect(getReports()).toMatchObject([{ playedRanges: [0, 3, 500, 502] }]);
});

test('a seek during a pause reports the new position', async () => {
  await playSeconds(3);
  playback.video.pausePlayback();

  playback.video.seekTo(120);

  expect(getReports().at(-1)).toMatchObject({ positionSec: 120, playedRanges: [] });
});

test('leaving before the video loads reports nothing, so a saved position of 312 stays', async () => {
  setMediaResponse(medium.url, { failure: 'timeout' });
  await startMedium(playback.video, medium, 312);

  playback.video.stopPlayback();

  expect(getReports()).toEqual([]);
});
