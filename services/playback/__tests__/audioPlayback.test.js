import { audioSession } from '../../../tests/support/fakes/audioSession';
import { getAudioPlayer } from '../../../tests/support/fakes/expoAudio';
import { getVideoPlayer } from '../../../tests/support/fakes/expoVideo';
import { setMediaResponse } from '../../../tests/support/fakes/FakeMediaPlayer';
import {
  createMedium,
  createTestController,
  getStatus,
  settlePlayers,
  startMedium,
} from '../../../tests/support/fakes/playbackController';
import { LOAD_TIMEOUT_MS } from '../createPlaybackChannel';

let playback;
let audio;
let video;

beforeEach(() => {
  ({ playback } = createTestController());
  ({ audio, video } = playback);
});

function lockScreen() {
  playback.handleAppStateChange('background');
  getAudioPlayer().lockScreen();
}

async function suspendForRecording() {
  await Promise.all([playback.suspendForRecording(), settlePlayers()]);
}

test('a voice-over starts at the exact saved second', async () => {
  await startMedium(audio, createMedium('voiceOver'), 43);

  expect(getAudioPlayer()).toMatchObject({ playing: true, currentTime: 43 });
});

test('a finished voice-over replays from the beginning', async () => {
  await startMedium(audio, createMedium('voiceOver'), 595);
  await getAudioPlayer().advanceTime(10);

  audio.resumePlayback();
  await settlePlayers();

  expect(getAudioPlayer()).toMatchObject({ playing: true, currentTime: 0 });
});

test('a voice-over that was sought to its end during a pause replays from the beginning', async () => {
  await startMedium(audio, createMedium('voiceOver'));
  audio.pausePlayback();
  audio.seekTo(600);

  audio.resumePlayback();
  await settlePlayers();

  expect(getAudioPlayer()).toMatchObject({ playing: true, currentTime: 0 });
});

test('the speed of a voice-over does not apply to a voice note', async () => {
  await startMedium(audio, createMedium('voiceOver'));
  audio.setRate(2);

  await startMedium(audio, createMedium('voiceNote'));

  expect(getAudioPlayer().playbackRate).toBe(1);
});

test.each(['error', 'timeout'])('a load that ends in %s sets the error status', async (failure) => {
  const medium = createMedium('voiceOver');
  setMediaResponse(medium.url, { failure });

  audio.playMedium(medium);
  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

  expect(getStatus(audio)).toBe('error');
});

test('a long stall sets the error status', async () => {
  await startMedium(audio, createMedium('voiceOver'));

  await getAudioPlayer().startBuffering();
  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

  expect(getStatus(audio)).toBe('error');
});

describe('the lock screen', () => {
  test('is activated once for consecutive voice-overs', async () => {
    await startMedium(audio, createMedium('voiceOver'));
    audio.stopPlayback();

    await startMedium(audio, createMedium('voiceOver'));

    expect(getAudioPlayer().lockScreenActivationCount).toBe(1);
  });

  test('shows the title of the latest voice-over', async () => {
    const secondMedium = createMedium('voiceOver');
    await startMedium(audio, createMedium('voiceOver'));
    audio.stopPlayback();

    await startMedium(audio, secondMedium);

    expect(getAudioPlayer().lockScreenMetadata).toMatchObject({ title: secondMedium.title });
  });

  test('has controls for a voice-over that interrupts a video', async () => {
    await startMedium(video, createMedium('video'));

    await startMedium(audio, createMedium('voiceOver'));

    expect(getAudioPlayer().hasLockScreenControls).toBe(true);
  });

  test('reports a pause without a status update once the app is in the foreground', async () => {
    await startMedium(audio, createMedium('voiceOver'));
    lockScreen();
    await getAudioPlayer().pressLockScreenButton('pause', { emitsStatus: false });

    playback.handleAppStateChange('active');

    expect(getStatus(audio)).toBe('paused');
  });

  test('pauses a voice note', async () => {
    await startMedium(audio, createMedium('voiceNote'));

    lockScreen();

    expect(getAudioPlayer().playing).toBe(false);
  });

  test('is cleared when the players are released', async () => {
    await startMedium(audio, createMedium('voiceOver'));

    playback.releasePlayers();

    expect(getAudioPlayer()).toMatchObject({ lockScreenMetadata: null, isReleased: true });
  });
});

describe('one medium at a time', () => {
  test('a video stops a voice-over', async () => {
    await startMedium(audio, createMedium('voiceOver'));

    await startMedium(video, createMedium('video'));

    expect([getAudioPlayer().playing, getVideoPlayer().playing]).toEqual([false, true]);
  });

  test('a voice-over that is still loading does not start over a later video', async () => {
    audio.playMedium(createMedium('voiceOver'));

    await startMedium(video, createMedium('video'));

    expect([getAudioPlayer().playing, getVideoPlayer().playing]).toEqual([false, true]);
  });

  test('a late tick from a stopped voice-over does not stop the video', async () => {
    await startMedium(audio, createMedium('voiceOver'));
    getAudioPlayer().emitTick();

    await startMedium(video, createMedium('video'));

    expect(getStatus(video)).toBe('playing');
  });

  test('a voice note pauses a video and leaves it open', async () => {
    await startMedium(video, createMedium('video'));

    await startMedium(audio, createMedium('voiceNote'));

    expect([getStatus(audio), getStatus(video)]).toEqual(['playing', 'paused']);
  });

  test('play on the lock screen stops a video', async () => {
    await startMedium(audio, createMedium('voiceOver'));
    await startMedium(video, createMedium('video'));

    await getAudioPlayer().pressLockScreenButton('play');

    expect([getStatus(audio), getVideoPlayer().playing]).toEqual(['playing', false]);
  });
});

describe('recording', () => {
  test('keeps the microphone after it pauses a video', async () => {
    await startMedium(video, createMedium('video'));

    await suspendForRecording();

    expect([getVideoPlayer().playing, audioSession.category]).toEqual([false, 'playAndRecord']);
  });

  test('refuses playback', async () => {
    await suspendForRecording();

    await startMedium(audio, createMedium('voiceNote'));

    expect(getStatus(audio)).toBe('idle');
  });

  test('that is cancelled leaves background playback and the lock screen working', async () => {
    await suspendForRecording();
    await playback.resumeAfterRecording();

    await startMedium(audio, createMedium('voiceOver'));
    lockScreen();

    expect(getAudioPlayer()).toMatchObject({ playing: true, hasLockScreenControls: true });
  });
});
