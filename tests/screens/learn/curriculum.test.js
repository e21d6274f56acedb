import { screen } from '@testing-library/react-native';

import { createMember, pressControl, renderApp } from '../../support/app';
import { createLesson, createModule, createProgress } from '../../support/server/learn';
import { openSegment } from '../../support/screens/learn';

let curriculumModule;
let firstLesson;
let secondLesson;
let gatedLesson;

beforeAll(async () => {
  curriculumModule = await createModule();
  const moduleId = curriculumModule.id;
  [firstLesson, secondLesson, gatedLesson] = await Promise.all([
    createLesson({ moduleId, order: 1 }),
    createLesson({ moduleId, order: '2', titleEn: 7, xp: 'many' }),
    createLesson({ moduleId, order: 3, proOnly: true, bodyEn: '<p>Gated text</p>' }),
  ]);
});

async function openCurriculum(member) {
  const app = await renderApp({ member });
  await openSegment(app, 'curriculum');
  return app;
}

function findContinueCard({ t }, captionName, title) {
  const caption = t(`learn.curriculum.captions.${captionName}`);
  return screen.findByRole('button', { name: `${caption}, ${title}` });
}

test('a lesson with mistyped fields is listed under the title that it has', async () => {
  await openCurriculum(await createMember());

  expect(await screen.findByLabelText(`${secondLesson.titleAr}, 1 min, 20 XP`)).toBeOnTheScreen();
});

test('a locked lesson leads a free member to the paywall', async () => {
  const app = await openCurriculum(await createMember());

  await pressControl(`${gatedLesson.titleEn}, 1 min, 20 XP, Pro`);
  await pressControl(app.t('states.upgrade'));

  expect(app.getCurrentRoute().name).toBe('Paywall');
});

test('the text of a locked lesson is not stored on the phone of a free member', async () => {
  const app = await openCurriculum(await createMember());
  const { storage } = app.services;

  await pressControl(`${gatedLesson.titleEn}, 1 min, 20 XP, Pro`);
  await screen.findByText(app.t('learn.lesson.lockedTitle'));

  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain('Gated text');
});

test('the continue card offers the lesson that was opened last', async () => {
  const app = await openCurriculum(await createMember());
  app.navigateTo('Lesson', { lessonId: secondLesson.id });
  await screen.findByRole('button', { name: app.t('learn.lesson.markDone') });

  app.goBack();

  expect(await findContinueCard(app, 'continue', secondLesson.titleAr)).toBeOnTheScreen();
});

test('after a completed lesson, the continue card offers the next one', async () => {
  const member = await createMember();
  await createProgress(member, firstLesson, { completed: true });

  const app = await openCurriculum(member);

  expect(await findContinueCard(app, 'upNext', secondLesson.titleAr)).toBeOnTheScreen();
});

test('the list shows a lesson as completed on return from the reader', async () => {
  const app = await openCurriculum(await createMember());
  await pressControl(`${firstLesson.titleEn}, 1 min, 20 XP`);
  await pressControl(app.t('learn.lesson.markDone'));

  app.goBack();

  expect(await screen.findByLabelText(`${firstLesson.titleEn}, 1 min, Completed`)).toBeOnTheScreen();
});

test('the reader links to the next lesson', async () => {
  const app = await renderApp({
    member: await createMember(),
    route: ['Lesson', { lessonId: firstLesson.id }],
  });

  await pressControl(new RegExp(app.t('learn.lesson.next')));

  expect(app.getCurrentRoute().params).toEqual({ lessonId: secondLesson.id });
});
