import { courseGateSync, courseItemPreview, coursePreview, lessonPreview } from './previews.js';

export { completeCourseItem } from './completeCourseItem.js';
export { completeLesson } from './completeLesson.js';
export { syncModuleTitles } from './syncModuleTitles.js';

export const publishLessonPreview = lessonPreview.trigger;
export const publishCoursePreview = coursePreview.trigger;
export const publishCourseItemPreview = courseItemPreview.trigger;
export const startCourseGateSync = courseGateSync.parentTrigger;
export const processCourseGateSyncPage = courseGateSync.jobTrigger;
