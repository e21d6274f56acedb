import { adminFirestore, createDocument, getDocument, waitForDocument } from '../../support/index.js';
import {
  createCourse,
  createDeck,
  createLesson,
  createMediaUrl,
  createModule,
  createVideo,
} from '../../support/server/learn.js';

test('a lesson preview describes the lesson without its body or audio', async () => {
  const lesson = await createLesson({
    titleAr: 'لون',
    titleEn: 'Hue',
    bodyEn: `<p>${'word '.repeat(400)}</p>`,
    audioUrl: createMediaUrl('m4a'),
    proOnly: true,
  });

  expect(await getDocument(`lessonPreviews/${lesson.id}`)).toEqual({
    id: lesson.id,
    moduleId: lesson.moduleId,
    order: 1,
    titleAr: 'لون',
    titleEn: 'Hue',
    moduleTitleAr: null,
    moduleTitleEn: null,
    coverUrl: null,
    proOnly: true,
    xp: 20,
    hasAudio: true,
    readingMinutes: 3,
    searchTokens: ['لو', 'لون', 'hu', 'hue'],
  });
});

test('a lesson is searchable by the title of its module', async () => {
  const curriculumModule = await createModule({ titleEn: 'Typography' });

  const lesson = await createLesson({ moduleId: curriculumModule.id });

  expect((await getDocument(`lessonPreviews/${lesson.id}`)).searchTokens).toContain('typography');
});

test('renaming a module replaces its title in the search tokens of its lessons', async () => {
  const curriculumModule = await createModule({ titleAr: null, titleEn: 'Old' });
  const lesson = await createLesson({ moduleId: curriculumModule.id, titleAr: null, titleEn: 'Hue' });

  await adminFirestore.doc(`modules/${curriculumModule.id}`).update({ titleEn: 'New' });

  await waitForDocument(`lessonPreviews/${lesson.id}`, { searchTokens: ['hu', 'hue', 'ne', 'new'] });
});

test('a course item preview holds neither the media URL nor the slides', async () => {
  const deck = await createDeck({ mediaUrl: createMediaUrl('pdf') });

  const preview = await getDocument(`courseItemPreviews/${deck.id}`);

  expect(JSON.stringify(preview)).not.toContain('https://');
});

test('a course is searchable by its title', async () => {
  const course = await createCourse({ title: 'الألوان' });

  expect((await getDocument(`coursePreviews/${course.id}`)).searchTokens).toContain('وان');
});

test('gating a course gates the previews of its items', async () => {
  const video = await createVideo();
  await waitForDocument(`courseItemPreviews/${video.id}`, { proOnly: false });

  await adminFirestore.doc(`courses/${video.courseId}`).update({ proOnly: true });

  await waitForDocument(`courseItemPreviews/${video.id}`, { proOnly: true });
});

test.each([
  ['lessons', 'lessonPreviews'],
  ['courses', 'coursePreviews'],
  ['courseItems', 'courseItemPreviews'],
])('a document in %s with mistyped fields gets a gated preview', async (collection, previewCollection) => {
  const { id } = await createDocument(collection, { title: 7, titleAr: [], courseId: 3, slideUrls: 'x' });

  await waitForDocument(`${previewCollection}/${id}`, { proOnly: true });
});
