import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getSearchWords } from '../../functions/shared/searchTokens';
import { fetchMentorsPage } from '../../services/chat/conversations';
import { searchProfiles } from '../../services/members/searchProfiles';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedQuery } from '../usePagedQuery';

/** Returns the `profiles` that match `text`, or the mentors while it holds no word to search for. */
export function useMemberSearch({ text, excludedIds }) {
  const { firestore } = useServices().firebase;
  const isHidden = useHiddenFilter();
  const searchText = useDebouncedValue(text);
  const searchWords = getSearchWords(searchText);
  const isSearching = searchWords.length > 0;

  const query = usePagedQuery({
    queryKey: ['chatMembers', searchWords],
    fetchPage: (cursor) =>
      isSearching
        ? searchProfiles(firestore, { text: searchText, cursor })
        : fetchMentorsPage(firestore, { cursor }),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const profiles = useMemo(
    () => query.data?.filter(({ id }) => !excludedIds.includes(id) && !isHidden({ authorId: id })),
    [query.data, excludedIds, isHidden],
  );

  return { query, profiles, isSearching };
}
