import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import {
  fetchClipsPage,
  fetchCourse,
  fetchCourseItemPreview,
  fetchCoursesPage,
  fetchCurriculumPage,
  fetchLesson,
} from '../../services/learn/catalogue';
import { usePagedQuery } from '../usePagedQuery';

function useCataloguePages(name, fetchCataloguePage) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({ queryKey: [name], fetchPage: (cursor) => fetchCataloguePage(firestore, cursor) });
}

function useCatalogueEntry(name, id, fetchEntry) {
  const { firestore } = useServices().firebase;
  return useQuery({ queryKey: [name, id], queryFn: () => fetchEntry(firestore, id), enabled: Boolean(id) });
}

export function useCurriculum() {
  return useCataloguePages('curriculum', fetchCurriculumPage);
}

export function useCourses() {
  return useCataloguePages('courses', fetchCoursesPage);
}

export function useClips() {
  return useCataloguePages('clips', fetchClipsPage);
}

export function useLesson(lessonId) {
  return useCatalogueEntry('lesson', lessonId, fetchLesson);
}

export function useCourse(courseId) {
  return useCatalogueEntry('course', courseId, fetchCourse);
}

export function useCourseItemPreview(itemId) {
  return useCatalogueEntry('courseItemPreview', itemId, fetchCourseItemPreview);
}
