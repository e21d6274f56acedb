import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { FONTS } from '../../../constants/theme';
import {
  adminFirestore,
  createId,
  createMember,
  pressControl,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import { setMediaResponse } from '../../support/fakes/FakeMediaPlayer';
import { createLesson, createMediaUrl, createProgress, getProgressPath } from '../../support/server/learn';
import { getLayoutDirection, playSeconds, startVoiceOver } from '../../support/screens/learn';

const LESSON_TEXT = /The lesson text/;

async function openLesson(lessonFields, memberFields) {
  const [member, lesson] = await Promise.all([createMember(memberFields), createLesson(lessonFields)]);
  const app = await renderApp({ member, route: ['Lesson', { lessonId: lesson.id }] });
  return { app, member, lesson };
}

describe('the text', () => {
  test('shows headings and emphasis in their own fonts', async () => {
    await openLesson({ bodyEn: '<h2>Rhythm</h2><p>Set the <strong>baseline</strong> first.</p>' });

    expect(await screen.findByText(/Rhythm/)).toHaveStyle({ fontFamily: FONTS.bold, fontSize: 20 });
    expect(screen.getByText('baseline')).toHaveStyle({ fontFamily: FONTS.semibold });
  });

  test('of an English-only lesson runs left to right in the Arabic interface, markers included', async () => {
    await openLesson({ bodyAr: '', bodyEn: '<ol><li>Sketch</li><li>Refine</li></ol>' }, { locale: 'ar' });

    expect(getLayoutDirection(await screen.findByText('2.'))).toBe('ltr');
    expect(screen.getByText(/Refine/)).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
  });

  test('opens https links only', async () => {
    const { app } = await openLesson({
      bodyEn: '<p>See <a href="tel:123">the phone</a> or <a href="https://a.test/guide">the guide</a></p>',
    });

    fireEvent.press(await screen.findByText('the phone'));
    await screen.findByText(app.t('refusals.unsupportedLink'));
    fireEvent.press(screen.getByText('the guide'));

    expect(Linking.openURL.mock.calls).toEqual([['https://a.test/guide']]);
  });

  test('keeps its chosen size after a restart', async () => {
    const { app, lesson } = await openLesson();
    await pressControl(app.t('learn.lesson.textSize'));
    await pressControl(app.t('learn.lesson.textSizes.largest'));

    await app.restartApp();
    app.navigateTo('Lesson', { lessonId: lesson.id });

    expect(await screen.findByText(LESSON_TEXT)).toHaveStyle({ fontSize: 25 });
  });

  test('of an opened lesson is readable after an offline restart', async () => {
    const { app, lesson } = await openLesson();
    await screen.findByText(LESSON_TEXT);

    await app.goOffline();
    await app.restartApp();
    app.navigateTo('Lesson', { lessonId: lesson.id });

    expect(await screen.findByText(LESSON_TEXT)).toBeOnTheScreen();
  });

  test('of a gated lesson is locked again when Pro lapses', async () => {
    const { app, member } = await openLesson({ proOnly: true }, { tier: 'pro' });
    await screen.findByText(LESSON_TEXT);

    await adminFirestore.doc(`users/${member.uid}`).update({ tier: 'free' });

    expect(await screen.findByText(app.t('learn.lesson.lockedTitle'))).toBeOnTheScreen();
  });
});

test('a deleted lesson shows the missing state', async () => {
  const app = await renderApp({ member: await createMember(), route: ['Lesson', { lessonId: createId() }] });

  expect(await screen.findByText(app.t('learn.lesson.missingTitle'))).toBeOnTheScreen();
});

test('Share offers a link to the lesson', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { app, lesson } = await openLesson();

  await pressControl(app.t('common.share'));

  expect(share.mock.lastCall[0].message).toContain(`mashq://lesson/${lesson.id}`);
});

describe('marking a lesson as done', () => {
  test('offline awards its XP after a restart and a reconnection', async () => {
    const { app, member } = await openLesson({}, { tier: 'pro' });
    await screen.findByText(LESSON_TEXT);
    await app.goOffline();
    await pressControl(new RegExp(app.t('learn.lesson.markDone')));
    await screen.findByText(app.t('learn.lesson.doneOffline'));

    await app.restartApp();
    await app.goOnline();

    await waitForDocument(`users/${member.uid}`, { xp: 20 });
  });

  test('without Pro leaves its XP to collect after an upgrade', async () => {
    const [member, lesson] = await Promise.all([createMember({ tier: 'pro' }), createLesson()]);
    await createProgress(member, lesson, { completed: true });
    const app = await renderApp({ member, route: ['Lesson', { lessonId: lesson.id }] });

    await pressControl(app.t('learn.lesson.claimXp', { xp: app.t('learn.xp', { count: 20 }) }));

    await waitForDocument(`users/${member.uid}`, { xp: 20 });
  });
});

describe('the voice-over', () => {
  test('is not offered for a lesson without one', async () => {
    const { app } = await openLesson();
    await screen.findByText(LESSON_TEXT);

    expect(screen.queryByRole('button', { name: app.t('learn.lesson.listen') })).toBeNull();
  });

  test('starts at the saved position', async () => {
    const [member, lesson] = await Promise.all([
      createMember(),
      createLesson({ audioUrl: createMediaUrl('m4a') }),
    ]);
    await createProgress(member, lesson, { positionSec: 83 });
    const app = await renderApp({ member, route: ['Lesson', { lessonId: lesson.id }] });

    expect((await startVoiceOver(app, lesson)).currentTime).toBe(83);
  });

  test('saves the position that the seek bar chose when it is paused', async () => {
    const { app, member, lesson } = await openLesson({ audioUrl: createMediaUrl('m4a') });
    await startVoiceOver(app, lesson);

    fireEvent(screen.getByLabelText(app.t('playback.seek')), 'slidingComplete', 0.25);
    await pressControl(app.t('playback.actions.pause'));

    await waitForDocument(getProgressPath(member, lesson), { positionSec: 150 });
  });

  test('changes speed', async () => {
    const { app, lesson } = await openLesson({ audioUrl: createMediaUrl('m4a') });
    const player = await startVoiceOver(app, lesson);

    await pressControl(app.t('playback.speed', { rate: 1 }));

    await waitUntil(() => player.playbackRate === 1.25);
  });

  test('continues in the mini player after the reader closes', async () => {
    const { app, lesson } = await openLesson({ audioUrl: createMediaUrl('m4a') });
    const player = await startVoiceOver(app, lesson);

    app.goBack();
    await playSeconds(player, 3);

    expect(screen.getByTestId('mini-player')).toHaveTextContent(/0:03/);
  });

  test('with an unreachable URL shows an error with a retry', async () => {
    const audioUrl = createMediaUrl('m4a');
    setMediaResponse(audioUrl, { failure: 'error' });
    const { app } = await openLesson({ audioUrl });

    await pressControl(app.t('learn.lesson.listen'));

    expect(await screen.findByText(app.t('playback.audioFailed'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: app.t('playback.actions.retry') })).toBeOnTheScreen();
  });
});
