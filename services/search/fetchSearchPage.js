import { searchProfiles } from '../members/searchProfiles';
import { searchDocuments } from './searchDocuments';

async function searchPosts(firestore, options) {
  const page = await searchDocuments(firestore, {
    ...options,
    collectionName: 'postPreviews',
    orderField: 'createdAt',
  });
  return { ...page, items: page.items.filter((post) => post.status === 'visible') };
}

function searchLessons(firestore, options) {
  return searchDocuments(firestore, {
    ...options,
    collectionName: 'lessonPreviews',
    orderField: 'order',
    direction: 'asc',
  });
}

function searchCourses(firestore, options) {
  return searchDocuments(firestore, {
    ...options,
    collectionName: 'coursePreviews',
    orderField: 'title',
    direction: 'asc',
  });
}

const SEARCHES_BY_SCOPE = {
  posts: searchPosts,
  lessons: searchLessons,
  courses: searchCourses,
  members: searchProfiles,
};
export const SEARCH_SCOPES = Object.keys(SEARCHES_BY_SCOPE);

async function fetchScopePage(firestore, { scope, text, cursor }) {
  const page = await SEARCHES_BY_SCOPE[scope](firestore, { text, cursor });
  return {
    ...page,
    items: page.items.map((document) => ({ id: `${scope}:${document.id}`, scope, document })),
  };
}

/** Returns a page of `{ id, scope, document }` results. The scope 'all' is the first page of every scope. */
export async function fetchSearchPage(firestore, { scope, text, cursor }) {
  if (scope !== 'all') return fetchScopePage(firestore, { scope, text, cursor });

  const pages = await Promise.all(
    SEARCH_SCOPES.map((name) => fetchScopePage(firestore, { scope: name, text })),
  );
  return { items: pages.flatMap((page) => page.items), nextCursor: null };
}
