import { createId, createMember, expectRefusal, getDocument } from '../../support/index.js';
import {
  createCourse,
  createDeck,
  createLesson,
  createProgress,
  createVideo,
  getProgressPath,
} from '../../support/server/learn.js';

async function getUserXp(member) {
  return (await getDocument(`users/${member.uid}`)).xp;
}

describe('completeLesson', () => {
  function completeLesson(member, lesson) {
    return member.callFunction('completeLesson', { lessonId: lesson.id });
  }

  test('marks the lesson as completed', async () => {
    const [member, lesson] = await Promise.all([createMember(), createLesson()]);

    await completeLesson(member, lesson);

    expect(await getDocument(getProgressPath(member, lesson))).toMatchObject({ completed: true });
  });

  test('keeps the voice-over position', async () => {
    const [member, lesson] = await Promise.all([createMember(), createLesson()]);
    await createProgress(member, lesson, { positionSec: 42 });

    await completeLesson(member, lesson);

    expect(await getDocument(getProgressPath(member, lesson))).toMatchObject({ positionSec: 42 });
  });

  test('awards the XP of the lesson once when it is called twice', async () => {
    const [member, lesson] = await Promise.all([createMember({ tier: 'pro' }), createLesson({ xp: 35 })]);

    await completeLesson(member, lesson);
    await completeLesson(member, lesson);

    expect(await getUserXp(member)).toBe(35);
  });

  test('leaves the XP of a lesson unclaimed for a free member', async () => {
    const [member, lesson] = await Promise.all([createMember(), createLesson()]);

    await completeLesson(member, lesson);

    expect(await getDocument(getProgressPath(member, lesson))).not.toHaveProperty('completedAsPro');
  });

  test('refuses a gated lesson to a free member', async () => {
    const [member, lesson] = await Promise.all([createMember(), createLesson({ proOnly: true })]);

    await expectRefusal(completeLesson(member, lesson), 'proRequired');
  });

  test('refuses a lesson that does not exist', async () => {
    await expectRefusal(completeLesson(await createMember(), { id: createId() }), 'notFound');
  });
});

describe('completeCourseItem', () => {
  async function completeAfterWatching(member, item, progressFields, input) {
    await createProgress(member, item, progressFields);
    return member.callFunction('completeCourseItem', { itemId: item.id, ...input });
  }

  test('awards 10 XP for a video of which 90% was played', async () => {
    const [member, video] = await Promise.all([createMember({ tier: 'pro' }), createVideo()]);

    await completeAfterWatching(member, video, { watchedRanges: [0, 300, 360, 600] });

    expect(await getUserXp(member)).toBe(10);
  });

  test('refuses a video that was only sought to its end', async () => {
    const [member, video] = await Promise.all([createMember(), createVideo()]);
    const progressFields = { positionSec: 600, watchedRanges: [0, 5, 595, 600] };

    await expectRefusal(completeAfterWatching(member, video, progressFields), 'notWatched');
  });

  test('ignores the reported duration of a video that has one stored', async () => {
    const [member, video] = await Promise.all([createMember(), createVideo()]);

    await expectRefusal(
      completeAfterWatching(member, video, { watchedRanges: [0, 5] }, { durationSec: 5 }),
      'notWatched',
    );
  });

  test('uses the reported duration of a video that has none stored', async () => {
    const [member, video] = await Promise.all([createMember(), createVideo({ durationSec: null })]);

    await completeAfterWatching(member, video, { watchedRanges: [0, 58] }, { durationSec: 60 });

    expect(await getDocument(getProgressPath(member, video))).toMatchObject({ completed: true });
  });

  test('measures a deck in slides seen', async () => {
    const [member, deck] = await Promise.all([createMember(), createDeck({ slideCount: 10 })]);

    await completeAfterWatching(member, deck, { watchedRanges: [0, 9] });

    expect(await getDocument(getProgressPath(member, deck))).toMatchObject({ completed: true });
  });

  test('refuses an item of a gated course to a free member', async () => {
    const [member, course] = await Promise.all([createMember(), createCourse({ proOnly: true })]);
    const video = await createVideo({ courseId: course.id });

    await expectRefusal(completeAfterWatching(member, video, { watchedRanges: [0, 600] }), 'proRequired');
  });
});
