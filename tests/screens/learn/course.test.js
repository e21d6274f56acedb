import { screen } from '@testing-library/react-native';

import {
  adminFirestore,
  createId,
  createMember,
  pressControl,
  renderApp,
  waitUntil,
} from '../../support/app';
import { createCourse, createDeck, createVideo } from '../../support/server/learn';
import { getLayoutDirection, openSegment, waitForVideo } from '../../support/screens/learn';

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

test('a link to a deleted item shows the missing state', async () => {
  const app = await renderApp({ member: await createMember(), route: ['Course', { itemId: createId() }] });

  expect(await screen.findByText(app.t('learn.course.missingTitle'))).toBeOnTheScreen();
});

test('an item whose course does not exist still plays for a Pro member', async () => {
  const [member, video] = await Promise.all([
    createMember({ tier: 'pro' }),
    createVideo({ courseId: createId() }),
  ]);

  await renderApp({ member, route: ['Course', { itemId: video.id }] });

  expect((await waitForVideo(video)).playing).toBe(true);
});

test('the title of an English course aligns with its description in the Arabic interface', async () => {
  const [member, course] = await Promise.all([
    createMember({ locale: 'ar' }),
    createCourse({ description: 'Three decisions' }),
  ]);

  await renderApp({ member, route: ['Course', { courseId: course.id }] });

  const texts = [await screen.findByText(course.title), screen.getByText(course.description)];
  expect(texts.map(getLayoutDirection)).toEqual(['ltr', 'ltr']);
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
