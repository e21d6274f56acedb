import { collection, query, where } from 'firebase/firestore';

import { PAGE_SIZE } from '../../functions/shared/limits';
import { getSearchWords, matchesSearchWords } from '../../functions/shared/searchTokens';
import { fetchPage } from '../firebase/documents';

// Firestore filters on one word and the phone on the others, so several words need more candidates.
const MULTI_WORD_PAGE_SIZE = 3 * PAGE_SIZE;
const MAX_PAGE_COUNT = 5;

/**
 * Returns one page of the documents of `collectionName` whose `searchTokens` hold every word of `text`.
 * A page can be short and still have a `nextCursor`. A search ends after MAX_PAGE_COUNT pages, so its cost
 * does not grow with the community.
 */
export async function searchDocuments(firestore, { collectionName, text, orderField, direction, cursor }) {
  const searchWords = getSearchWords(text);
  if (searchWords.length === 0) return { items: [], nextCursor: null };

  const { items, nextCursor } = await fetchPage(
    query(collection(firestore, collectionName), where('searchTokens', 'array-contains', searchWords[0])),
    { orderField, direction, cursor, pageSize: searchWords.length > 1 ? MULTI_WORD_PAGE_SIZE : PAGE_SIZE },
  );
  const pageCount = (cursor?.pageCount ?? 0) + 1;

  return {
    items: items.filter((item) => matchesSearchWords(item, searchWords)),
    nextCursor: nextCursor && pageCount < MAX_PAGE_COUNT ? { ...nextCursor, pageCount } : null,
  };
}
