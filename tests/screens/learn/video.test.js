import { screen } from '@testing-library/react-native';
import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import { createMember, pressControl, renderApp, waitForDocument } from '../../support/app';
import { setMediaResponse } from '../../support/fakes/FakeMediaPlayer';
import { createProgress, createVideo, getProgressPath } from '../../support/server/learn';
import { playSeconds, pressVideoControl, waitForVideo } from '../../support/screens/learn';

async function openVideo(videoFields) {
  const [member, video] = await Promise.all([createMember({ tier: 'pro' }), createVideo(videoFields)]);
  const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
  return { app, member, video, player: await waitForVideo(video) };
}

describe('a video', () => {
  test('is completed for 10 XP once 90% of it has played', async () => {
    const { app, member, player } = await openVideo({ durationSec: 20 });

    await playSeconds(player, 18);
    pressVideoControl(app, app.t('playback.actions.pause'));

    await waitForDocument(`users/${member.uid}`, { xp: 10 });
    expect(await screen.findByText(new RegExp(app.t('learn.completed')))).toBeOnTheScreen();
  });

  test('that was watched offline saves its progress after a restart and a reconnection', async () => {
    const { app, member, video, player } = await openVideo();
    await app.goOffline();
    await playSeconds(player, 25);
    app.setAppState('background');

    await app.restartApp();
    await app.goOnline();

    await waitForDocument(getProgressPath(member, video), { positionSec: 25, watchedRanges: [0, 25] });
  });

  test('keeps the ranges that another phone saved meanwhile', async () => {
    const { member, video, player } = await openVideo();
    await createProgress(member, video, { watchedRanges: [100, 200] });

    await playSeconds(player, 10);

    await waitForDocument(getProgressPath(member, video), { watchedRanges: [0, 10, 100, 200] });
  });

  test('with an unreachable URL plays on retry once the URL responds', async () => {
    const video = await createVideo();
    setMediaResponse(video.mediaUrl, { failure: 'error' });
    const app = await renderApp({ member: await createMember(), route: ['Course', { itemId: video.id }] });
    await screen.findByText(app.t('playback.videoFailed'));

    setMediaResponse(video.mediaUrl, {});
    await pressControl(app.t('common.retry'));

    expect((await waitForVideo(video)).playing).toBe(true);
  });

  test('pauses from its own control', async () => {
    const { app, player } = await openVideo();

    pressVideoControl(app, app.t('playback.actions.pause'));

    expect(player.playing).toBe(false);
  });

  test('skips forward by 10 seconds', async () => {
    const { app, player } = await openVideo();

    pressVideoControl(app, app.t('playback.skipForward'));

    expect(player.currentTime).toBe(10);
  });

  test('that is left before it loads keeps its saved position of 312 seconds', async () => {
    const [member, video] = await Promise.all([createMember(), createVideo()]);
    await createProgress(member, video, { positionSec: 312 });
    setMediaResponse(video.mediaUrl, { failure: 'timeout' });
    const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
    await pressControl(app.t('playback.minimise'));
    await pressControl(app.t('playback.close'));

    setMediaResponse(video.mediaUrl, {});
    app.navigateTo('Course', { itemId: video.id });

    expect((await waitForVideo(video)).currentTime).toBe(312);
  });

  test('rotates the app to landscape in full screen', async () => {
    const { app } = await openVideo();

    pressVideoControl(app, app.t('playback.enterFullscreen'));

    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  });

  test('rotates the app back to portrait when it is minimised from full screen', async () => {
    const { app } = await openVideo();
    pressVideoControl(app, app.t('playback.enterFullscreen'));

    pressVideoControl(app, app.t('playback.minimise'));

    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });
});
