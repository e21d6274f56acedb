import { useCurriculum } from './useCatalogue';

/** Returns the lesson's `curriculumModule`, its `number` there and the `nextLesson`, once they are known. */
export function useLessonPosition(lessonId) {
  const modules = useCurriculum().data ?? [];
  const isThisLesson = (lesson) => lesson.id === lessonId;
  const curriculumModule = modules.find(({ lessons }) => lessons.some(isThisLesson));
  if (!curriculumModule) return {};

  const allLessons = modules.flatMap(({ lessons }) => lessons);
  return {
    curriculumModule,
    number: curriculumModule.lessons.findIndex(isThisLesson) + 1,
    nextLesson: allLessons[allLessons.findIndex(isThisLesson) + 1],
  };
}
