import { fireEvent, screen } from '@testing-library/react-native';
import { OrientationLock, lockAsync } from 'expo-screen-orientation';
import { Image } from 'react-native';
import ImageViewer from 'react-native-image-viewing';

import {
  adminFirestore,
  createId,
  createMember,
  pressControl,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { setMediaResponse } from '../support/fakes/FakeMediaPlayer';
import {
  createCourse,
  createDeck,
  createProgress,
  createVideo,
  getProgressPath,
} from '../support/learnFactories';
import { openSegment, playSeconds, pressVideoControl, waitForVideo } from '../support/learnScreens';

async function openVideo(videoFields) {
  const [member, video] = await Promise.all([createMember({ tier: 'pro' }), createVideo(videoFields)]);
  const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
  return { app, member, video, player: await waitForVideo(video) };
}

test('a course opens from the Courses segment with its parts in order', async () => {
  const course = await createCourse();
  const [deck, video] = await Promise.all([
    createDeck({ courseId: course.id, order: 2 }),
    createVideo({ courseId: course.id, order: 1 }),
  ]);
  const app = await renderApp({ member: await createMember() });
  await openSegment(app, 'courses');

  await pressControl(new RegExp(course.title));

  expect(await screen.findByText(`1. ${video.title}`)).toBeOnTheScreen();
  expect(screen.getByText(`2. ${deck.title}`)).toBeOnTheScreen();
});

test('a link to a deleted item says that it is gone', async () => {
  const app = await renderApp({ member: await createMember(), route: ['Course', { itemId: createId() }] });

  expect(await screen.findByText(app.t('learn.course.missingTitle'))).toBeOnTheScreen();
});

test('an item whose course does not exist still plays for a Pro member', async () => {
  const { player } = await openVideo({ courseId: createId() });

  expect(player.playing).toBe(true);
});

describe('a gated course', () => {
  async function openGatedVideo(memberFields) {
    const [member, course] = await Promise.all([createMember(memberFields), createCourse({ proOnly: true })]);
    const video = await createVideo({ courseId: course.id });
    const app = await renderApp({ member, route: ['Course', { itemId: video.id, startSec: 312 }] });
    return { app, member, video };
  }

  test('leads a free member from a part to the paywall', async () => {
    const { app, video } = await openGatedVideo();

    await pressControl(new RegExp(video.title));

    await waitUntil(() => app.getCurrentRoute().name === 'Paywall');
  });

  test('starts the requested video once the member has Pro', async () => {
    const { app, member, video } = await openGatedVideo();
    await screen.findByText(app.t('learn.course.lockedMessage'));

    await adminFirestore.doc(`users/${member.uid}`).update({ tier: 'pro', proUntil: new Date('2100-01-01') });

    expect((await waitForVideo(video)).currentTime).toBe(312);
  });

  test('stops playing when Pro lapses', async () => {
    const { app, member, video } = await openGatedVideo({ tier: 'pro' });
    const player = await waitForVideo(video);

    await adminFirestore.doc(`users/${member.uid}`).update({ tier: 'free' });
    await screen.findByText(app.t('learn.course.lockedMessage'));

    expect(player.playing).toBe(false);
  });
});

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

  test('with a dead URL shows an error, and plays on retry once the URL works', async () => {
    const video = await createVideo();
    setMediaResponse(video.mediaUrl, { failure: 'error' });
    const app = await renderApp({ member: await createMember(), route: ['Course', { itemId: video.id }] });
    await screen.findByText(app.t('playback.videoFailed'));

    setMediaResponse(video.mediaUrl, {});
    await pressControl(app.t('common.retry'));

    await waitForVideo(video);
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
    setMediaResponse(video.mediaUrl, { failure: 'silence' });
    const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
    await pressControl(app.t('playback.minimise'));
    await pressControl(app.t('playback.close'));

    setMediaResponse(video.mediaUrl, {});
    app.navigateTo('Course', { itemId: video.id });

    expect((await waitForVideo(video)).currentTime).toBe(312);
  });

  test('rotates the app only while it is in full screen', async () => {
    const { app } = await openVideo();

    pressVideoControl(app, app.t('playback.enterFullscreen'));
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);

    pressVideoControl(app, app.t('playback.minimise'));
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });
});

describe('a deck of five slides, in Arabic', () => {
  beforeAll(() => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_url, _headers, onSize) => onSize(1280, 720));
  });

  async function openDeck(progressFields) {
    const [member, deck] = await Promise.all([createMember({ tier: 'pro', locale: 'ar' }), createDeck()]);
    await createProgress(member, deck, progressFields);
    const app = await renderApp({ member, route: ['Course', { itemId: deck.id }] });
    await screen.findByText(
      app.t('common.positionOf', { position: progressFields.positionSec + 1, total: 5 }),
    );
    return { app, member, deck };
  }

  /** A right-to-left list starts at its largest offset. */
  function swipeToSlide(index) {
    const width = 390;
    const pager = screen.UNSAFE_getByType(ImageViewer).findByProps({ pagingEnabled: true });
    fireEvent(pager, 'momentumScrollEnd', {
      nativeEvent: {
        contentOffset: { x: (4 - index) * width },
        contentSize: { width: 5 * width },
        layoutMeasurement: { width },
      },
    });
  }

  test('reopens at slide 2, and a forward swipe shows slide 3', async () => {
    const { app } = await openDeck({ positionSec: 1 });

    swipeToSlide(2);

    expect(await screen.findByText(app.t('common.positionOf', { position: 3, total: 5 }))).toBeOnTheScreen();
  });

  test('is completed once its last unseen slide is shown', async () => {
    const { member, deck } = await openDeck({ positionSec: 3, watchedRanges: [0, 4] });

    swipeToSlide(4);

    await waitForDocument(getProgressPath(member, deck), { completed: true });
  });
});
