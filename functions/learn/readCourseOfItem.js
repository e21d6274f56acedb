import { getReference, readDocument } from '../core/documents.js';

/** Returns the course that gates `item`, or null when `courseId` is missing or names no course. */
export async function readCourseOfItem(item, transaction) {
  return item.courseId ? readDocument(getReference('courses', item.courseId), transaction) : null;
}
