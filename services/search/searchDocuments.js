import { collection, query, where } from 'firebase/firestore';

import { getSearchWords, matchesSearchWords } from '../../functions/shared/searchTokens';
import { fetchPage } from '../firebase/documents';

/**
 * Returns one page of the documents of `collectionName` whose `searchTokens` hold every word of `text`.
 * Firestore filters on the longest word, so a page can hold fewer items than its size and still have a
 * `nextCursor`. `pageOptions` is as for fetchPage.
 */
export async function searchDocuments(firestore, { collectionName, text, ...pageOptions }) {
  const searchWords = getSearchWords(text);
  if (searchWords.length === 0) return { items: [], nextCursor: null };

  const page = await fetchPage(
    query(collection(firestore, collectionName), where('searchTokens', 'array-contains', searchWords[0])),
    pageOptions,
  );
  return { ...page, items: page.items.filter((item) => matchesSearchWords(item, searchWords)) };
}
