import { act, screen } from '@testing-library/react-native';

import { createMember, renderApp } from '../support/app';
import { createLesson, createMediaUrl } from '../support/server/learn';
import { playSeconds, startVoiceOver } from '../support/screens/learn';

test('check 4: a voice-over continues on a locked phone, and the lock-screen controls pause it', async () => {
  const member = await createMember({ tier: 'pro' });
  const lesson = await createLesson({ proOnly: true, audioUrl: createMediaUrl('m4a') });
  const app = await renderApp({ member, route: ['Lesson', { lessonId: lesson.id }] });
  const player = await startVoiceOver(app, lesson);

  app.setAppState('background');
  player.lockScreen();
  await playSeconds(player, 5);

  expect(player).toMatchObject({
    playing: true,
    currentTime: 5,
    lockScreenMetadata: { title: lesson.titleEn },
  });

  await act(() => player.pressLockScreenButton('pause'));

  expect(player.playing).toBe(false);
  expect(await screen.findByRole('button', { name: app.t('playback.actions.play') })).toBeOnTheScreen();
});
