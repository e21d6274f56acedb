import { defineGateSync, definePreview, pickFields } from '../core/definePreview.js';
import { getReference, readDocument } from '../core/documents.js';
import { isGated } from '../shared/entitlement.js';
import { parseCourse, parseCourseItem, parseLesson, parseModule } from '../shared/learnDocuments.js';
import { getSearchTokens } from '../shared/searchTokens.js';
import { readCourseOfItem } from './readCourseOfItem.js';

const WORDS_PER_MINUTE = 150;
const HTML_TAGS = /<[^>]*>/g;

const LESSON_FIELDS = ['moduleId', 'order', 'titleAr', 'titleEn', 'coverUrl', 'proOnly', 'xp'];
const COURSE_FIELDS = ['title', 'description', 'lang', 'coverUrl', 'sortOrder', 'proOnly'];
const COURSE_ITEM_FIELDS = ['order', 'type', 'title', 'thumbUrl', 'durationSec', 'slideCount'];

function countWords(html) {
  return html?.replace(HTML_TAGS, ' ').match(/\S+/g)?.length ?? 0;
}

function getReadingMinutes(lesson) {
  const wordCount = Math.max(countWords(lesson.bodyAr), countWords(lesson.bodyEn), 1);
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Both titles are null when `moduleId` is missing or names no module. */
async function readModuleOfLesson({ moduleId }, transaction) {
  const source = moduleId && (await readDocument(getReference('modules', moduleId), transaction));
  return parseModule(source ?? {});
}

export const lessonPreview = definePreview({
  sourceCollection: 'lessons',
  previewCollection: 'lessonPreviews',
  async buildPreview(source, transaction) {
    const lesson = parseLesson(source);
    const { titleAr: moduleTitleAr, titleEn: moduleTitleEn } = await readModuleOfLesson(lesson, transaction);
    return {
      ...pickFields(lesson, LESSON_FIELDS),
      moduleTitleAr,
      moduleTitleEn,
      hasAudio: lesson.audioUrl !== null,
      readingMinutes: getReadingMinutes(lesson),
      searchTokens: getSearchTokens(lesson.titleAr, lesson.titleEn, moduleTitleAr, moduleTitleEn),
    };
  },
});

export const coursePreview = definePreview({
  sourceCollection: 'courses',
  previewCollection: 'coursePreviews',
  buildPreview(source) {
    const course = parseCourse(source);
    return {
      ...pickFields(course, COURSE_FIELDS),
      searchTokens: getSearchTokens(course.title, course.description),
    };
  },
});

export const courseItemPreview = definePreview({
  sourceCollection: 'courseItems',
  previewCollection: 'courseItemPreviews',
  async buildPreview(source, transaction) {
    const item = parseCourseItem(source);
    const course = await readCourseOfItem(item, transaction);
    return {
      ...pickFields(item, COURSE_ITEM_FIELDS),
      // An item without a course opens as a course of its own.
      courseId: item.courseId ?? item.id,
      proOnly: isGated(course),
    };
  },
});

export const courseGateSync = defineGateSync({
  parentCollection: 'courses',
  parentField: 'courseId',
  preview: courseItemPreview,
});
