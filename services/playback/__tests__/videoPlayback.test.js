import { getVideoPlayer } from '../../../tests/support/fakes/expoVideo';
import { setMediaResponse } from '../../../tests/support/fakes/FakeMediaPlayer';
import {
  createMedium,
  createTestController,
  getPositionSec,
  getStatus,
  settlePlayers,
  startMedium,
} from '../../../tests/support/fakes/playbackController';
import { LOAD_TIMEOUT_MS } from '../createPlaybackChannel';

let playback;
let video;

beforeEach(() => {
  ({ playback } = createTestController());
  ({ video } = playback);
});

test('a video plays from the requested second', async () => {
  await startMedium(video, createMedium('video'), 312);

  expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 312 });
});

test('a start beyond the end of the video plays from the beginning', async () => {
  await startMedium(video, createMedium('video'), 5000);

  expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 0 });
});

test('every video uses the same native player', async () => {
  await startMedium(video, createMedium('video'));
  const firstPlayer = getVideoPlayer();
  video.stopPlayback();

  await startMedium(video, createMedium('video'));

  expect(getVideoPlayer()).toBe(firstPlayer);
});

test('of two quick requests, the second one plays at its own position', async () => {
  const secondMedium = createMedium('video');

  video.playMedium(createMedium('video'), 100);
  await startMedium(video, secondMedium, 20);

  expect(getVideoPlayer()).toMatchObject({ source: { uri: secondMedium.url }, currentTime: 20 });
});

test('a video that is paused while it loads stays paused', async () => {
  video.playMedium(createMedium('video'));
  video.pausePlayback();
  await settlePlayers();

  expect(getVideoPlayer().playing).toBe(false);
});

test('changing the speed does not start a paused video', async () => {
  await startMedium(video, createMedium('video'));
  video.pausePlayback();

  video.setRate(1.5);
  await settlePlayers();

  expect(getVideoPlayer().playing).toBe(false);
});

test('a speed that was chosen during a pause applies on resume, at the original pitch', async () => {
  await startMedium(video, createMedium('video'));
  video.pausePlayback();
  video.setRate(1.5);

  video.resumePlayback();
  await settlePlayers();

  expect(getVideoPlayer()).toMatchObject({ playing: true, playbackRate: 1.5, preservesPitch: true });
});

test('a tick that was sent before a seek does not move the position back', async () => {
  await startMedium(video, createMedium('video'), 10);

  video.seekTo(200);
  await getVideoPlayer().emitTick(10.5);

  expect(getPositionSec(video)).toBe(200);
});

test('a video pauses when the app goes to the background', async () => {
  await startMedium(video, createMedium('video'));

  playback.handleAppStateChange('background');

  expect(getVideoPlayer().playing).toBe(false);
});

describe('a clip', () => {
  beforeEach(() => startMedium(video, createMedium('clip', { startSec: 312, endSec: 360 })));

  test('stops at the end of its range', async () => {
    await getVideoPlayer().advanceTime(100);

    expect(getVideoPlayer()).toMatchObject({ playing: false, currentTime: 360 });
  });

  test('replays from the start of its range', async () => {
    await getVideoPlayer().advanceTime(100);

    video.resumePlayback();
    await settlePlayers();

    expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 312 });
  });

  test('cannot be sought outside its range', () => {
    video.seekTo(0);

    expect(getVideoPlayer().currentTime).toBe(312);
  });
});

describe('a failure', () => {
  test.each(['error', 'timeout', 'rejection'])('of kind %s ends in the error status', async (failure) => {
    const medium = createMedium('video');
    setMediaResponse(medium.url, { failure });

    video.playMedium(medium);
    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    expect(getStatus(video)).toBe('error');
  });

  test('is reported for a video without a URL', async () => {
    await startMedium(video, createMedium('video', { url: null }));

    expect(getStatus(video)).toBe('error');
  });

  test('does not leave the previous video playing', async () => {
    const failingMedium = createMedium('video');
    setMediaResponse(failingMedium.url, { failure: 'rejection' });
    await startMedium(video, createMedium('video'));

    await startMedium(video, failingMedium);

    expect(getVideoPlayer().playing).toBe(false);
  });

  test('is not reported for a stall that recovers', async () => {
    await startMedium(video, createMedium('video'));

    getVideoPlayer().setStatus('loading');
    await settlePlayers();
    getVideoPlayer().setStatus('readyToPlay');
    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    expect(getStatus(video)).toBe('playing');
  });

  test('after a long stall is retried from the position reached', async () => {
    await startMedium(video, createMedium('video'));
    await getVideoPlayer().advanceTime(30);
    getVideoPlayer().setStatus('loading');
    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    video.resumePlayback();
    await settlePlayers();

    expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 30 });
  });
});
