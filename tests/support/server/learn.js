import { getProgressId } from '../../../functions/shared/learnDocuments.js';
import { waitForDocument } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument } from '../core/factories.js';

// Newer documents sort first, so the first page of a list holds the current test's.
function getLeadingOrder() {
  return -Date.now();
}

export function createMediaUrl(extension) {
  return `https://media.mashq.test/${createId()}.${extension}`;
}

async function createWithPreview(collection, previewCollection, fields) {
  const document = await createDocument(collection, fields);
  await waitForDocument(`${previewCollection}/${document.id}`);
  return document;
}

export function createModule(fields) {
  return createDocument('modules', {
    titleAr: createId('وحدة '),
    titleEn: createId('Module '),
    order: getLeadingOrder(),
    ...fields,
  });
}

/** The lesson is free unless `proOnly` is true. */
export function createLesson(fields) {
  return createWithPreview('lessons', 'lessonPreviews', {
    moduleId: createId('module'),
    order: 1,
    titleAr: createId('درس '),
    titleEn: createId('Lesson '),
    bodyAr: '<p>نص الدرس</p>',
    bodyEn: '<p>The lesson text</p>',
    proOnly: false,
    xp: 20,
    ...fields,
  });
}

/** The course is free unless `proOnly` is true. */
export function createCourse(fields) {
  return createWithPreview('courses', 'coursePreviews', {
    title: createId('Course '),
    lang: 'en',
    proOnly: false,
    sortOrder: getLeadingOrder(),
    ...fields,
  });
}

async function createCourseItem({ courseId, ...fields }) {
  return createWithPreview('courseItems', 'courseItemPreviews', {
    courseId: courseId ?? (await createCourse()).id,
    order: 1,
    ...fields,
  });
}

/** Without `courseId` the video gets a new free course. */
export function createVideo(fields) {
  return createCourseItem({
    type: 'video',
    title: createId('Video '),
    mediaUrl: createMediaUrl('mp4'),
    durationSec: 600,
    ...fields,
  });
}

export function createDeck({ slideCount = 5, ...fields } = {}) {
  const slideUrls = Array.from({ length: slideCount }, () => createMediaUrl('jpg'));
  return createCourseItem({ type: 'deck', title: createId('Deck '), slideUrls, ...fields });
}

/** Clips are listed by id. */
export function createClip(fields) {
  return createDocument('clips', {
    id: createId(String(Number.MAX_SAFE_INTEGER + getLeadingOrder())),
    title: createId('Clip '),
    thumbUrl: createMediaUrl('jpg'),
    startSec: 312,
    endSec: 360,
    ...fields,
  });
}

export function getProgressPath(member, item) {
  return `progress/${getProgressId(member.uid, item.id)}`;
}

export function createProgress(member, item, fields) {
  return createDocument('progress', {
    id: getProgressId(member.uid, item.id),
    userId: member.uid,
    itemId: item.id,
    itemType: item.courseId ? 'courseItem' : 'lesson',
    positionSec: 0,
    watchedRanges: [],
    updatedAt: new Date(),
    ...fields,
  });
}
