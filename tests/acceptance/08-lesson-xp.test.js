import { screen } from '@testing-library/react-native';

import { createMember, getDocument, pressControl, renderApp } from '../support/app';
import { createLesson } from '../support/server/learn';

test('completing a 20-XP lesson at 380 XP gives 400 XP and level 3', async () => {
  const [member, lesson] = await Promise.all([
    createMember({ tier: 'pro', xp: 380 }),
    createLesson({ xp: 20 }),
  ]);
  const app = await renderApp({ member, route: ['Lesson', { lessonId: lesson.id }] });

  await pressControl(new RegExp(app.t('learn.lesson.markDone')));
  app.openTab('Profile');

  expect(await screen.findByText('400 of 900 XP')).toBeOnTheScreen();
  expect(screen.getByText('Level 3')).toBeOnTheScreen();
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ xp: 400, level: 3 });
});
