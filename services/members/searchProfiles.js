import { searchDocuments } from '../search/searchDocuments';

/** Returns a page of active members whose name matches `text`, most experienced first. */
export async function searchProfiles(firestore, { text, cursor }) {
  const page = await searchDocuments(firestore, {
    collectionName: 'profiles',
    text,
    orderField: 'xp',
    cursor,
  });
  return { ...page, items: page.items.filter((profile) => profile.status === 'active') };
}
