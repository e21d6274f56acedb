import { screen } from '@testing-library/react-native';
import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import { createMember, pressControl, renderApp } from '../../support/app';
import { setMediaResponse } from '../../support/fakes/FakeMediaPlayer';
import { createDeck, createVideo } from '../../support/server/learn';
import { playSeconds, pressVideoControl, waitForVideo } from '../../support/screens/learn';

const DURATION_SEC = 3;

/** Opens the first video of a course. `createNextItem`, when given, creates the item that follows it. */
async function openFirstVideo(createNextItem) {
  const [member, video] = await Promise.all([createMember(), createVideo({ durationSec: DURATION_SEC })]);
  const nextItem = await createNextItem?.({ courseId: video.courseId, order: 2 });
  setMediaResponse(video.mediaUrl, { durationSec: DURATION_SEC });
  const app = await renderApp({ member, route: ['Course', { itemId: video.id }] });
  return { app, video, nextItem, player: await waitForVideo(video) };
}

function getOfferLabel({ t }, item) {
  return `${t('learn.course.nextItem')}, ${item.title}`;
}

test('the offer at the end of a video plays the next one', async () => {
  const { app, nextItem, player } = await openFirstVideo(createVideo);
  await playSeconds(player, DURATION_SEC);

  await pressControl(getOfferLabel(app, nextItem));

  expect((await waitForVideo(nextItem)).currentTime).toBe(0);
});

test('a video can be replayed while the next one is offered', async () => {
  const { app, video, nextItem, player } = await openFirstVideo(createVideo);
  await playSeconds(player, DURATION_SEC);
  await screen.findByLabelText(getOfferLabel(app, nextItem));

  await pressControl(app.t('playback.actions.replay'));

  expect((await waitForVideo(video)).currentTime).toBe(0);
});

test('the last video of a course offers no next item', async () => {
  const { app, player } = await openFirstVideo();

  await playSeconds(player, DURATION_SEC);

  await screen.findByLabelText(app.t('playback.actions.replay'));
  expect(screen.queryAllByText(app.t('learn.course.nextItem')).length).toBe(0);
});

test('full screen ends when the offered item is a deck', async () => {
  const { app, nextItem, player } = await openFirstVideo(createDeck);
  pressVideoControl(app, app.t('playback.enterFullscreen'));

  await playSeconds(player, DURATION_SEC);

  await screen.findByLabelText(getOfferLabel(app, nextItem));
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});
