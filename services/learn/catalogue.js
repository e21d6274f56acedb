import { collection, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import {
  MODULE_LESSON_MAX_COUNT,
  parseClip,
  parseCourseItem,
  parseLesson,
  parseModule,
} from '../../functions/shared/learnDocuments';
import { PAGE_SIZE } from '../../functions/shared/limits';
import { fetchDocument, fetchDocuments, fetchDocumentsById, fetchPage } from '../firebase/documents';
import { createRefusal, getErrorReason } from '../firebase/errors';

const COURSE_ITEM_MAX_COUNT = 200;

async function fetchLessonPreviews(firestore, moduleIds) {
  if (moduleIds.length === 0) return [];

  const lessons = await fetchDocuments(
    query(
      collection(firestore, 'lessonPreviews'),
      where('moduleId', 'in', moduleIds),
      limit(moduleIds.length * MODULE_LESSON_MAX_COUNT),
    ),
  );
  return lessons.sort((first, second) => first.order - second.order);
}

/** Returns a page of modules, each with the previews of its `lessons`. Empty modules are left out. */
export async function fetchCurriculumPage(firestore, cursor) {
  const { items, nextCursor } = await fetchPage(collection(firestore, 'modules'), {
    orderField: 'order',
    direction: 'asc',
    cursor,
  });
  const moduleIds = items.map((item) => item.id);
  const lessons = await fetchLessonPreviews(firestore, moduleIds);
  const modules = items.map((item) => ({
    ...parseModule(item),
    lessons: lessons.filter((lesson) => lesson.moduleId === item.id),
  }));
  return { items: modules.filter((curriculumModule) => curriculumModule.lessons.length > 0), nextCursor };
}

/** Returns the lesson, its preview with `isLocked` when the rules refuse it, or null when it is missing. */
export async function fetchLesson(firestore, lessonId) {
  try {
    const lesson = await fetchDocument(firestore, 'lessons', lessonId);
    return lesson && parseLesson(lesson);
  } catch (error) {
    if (getErrorReason(error) !== 'forbidden') throw error;
    return { id: lessonId, ...(await fetchDocument(firestore, 'lessonPreviews', lessonId)), isLocked: true };
  }
}

export function fetchCoursesPage(firestore, cursor) {
  return fetchPage(collection(firestore, 'coursePreviews'), {
    orderField: 'sortOrder',
    direction: 'asc',
    cursor,
  });
}

/** Returns the course's preview with the previews of its `items`, or null when neither exists. */
export async function fetchCourse(firestore, courseId) {
  const [course, items] = await Promise.all([
    fetchDocument(firestore, 'coursePreviews', courseId),
    fetchDocuments(
      query(
        collection(firestore, 'courseItemPreviews'),
        where('courseId', '==', courseId),
        orderBy('order'),
        limit(COURSE_ITEM_MAX_COUNT),
      ),
    ),
  ]);
  if (!course && items.length === 0) return null;
  return { id: courseId, title: null, proOnly: true, ...course, items };
}

export function fetchCourseItemPreview(firestore, itemId) {
  return fetchDocument(firestore, 'courseItemPreviews', itemId);
}

/** Returns the item with its media. The rules refuse only a gated item, so a refusal is `proRequired`. */
export async function fetchCourseItem(firestore, itemId) {
  const item = await fetchDocument(firestore, 'courseItems', itemId).catch((error) => {
    if (getErrorReason(error) !== 'forbidden') throw error;
    throw createRefusal('proRequired', `courseItems/${itemId} is gated`);
  });
  if (!item) throw createRefusal('notFound', `courseItems/${itemId} does not exist`);
  return parseCourseItem(item);
}

/**
 * Returns a page of clips, each with the preview of its `source`. A clip without a source video is left
 * out. Clips have no required field to sort by, so they are in the order of their ids.
 */
export async function fetchClipsPage(firestore, cursor) {
  const documents = await fetchDocuments(
    query(
      collection(firestore, 'clips'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(PAGE_SIZE),
    ),
  );
  const clips = documents.map(parseClip).filter((clip) => clip.sourceItemId);
  const sourceIds = clips.map((clip) => clip.sourceItemId);
  const sources = await fetchDocumentsById(firestore, 'courseItemPreviews', sourceIds);

  return {
    items: clips
      .map((clip, index) => ({ ...clip, source: sources[index] }))
      .filter((clip) => clip.source?.type === 'video'),
    nextCursor: documents.length < PAGE_SIZE ? null : documents.at(-1).id,
  };
}
