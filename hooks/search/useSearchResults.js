import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getSearchWords } from '../../functions/shared/searchTokens';
import { SEARCH_SCOPES, fetchSearchPage } from '../../services/search/fetchSearchPage';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { usePagedQuery } from '../usePagedQuery';

const SECTION_RESULT_MAX_COUNT = 4;

function getSafetyTarget({ scope, document }) {
  if (scope === 'posts') return { authorId: document.authorId, targetType: 'post', targetId: document.id };
  if (scope === 'members') return { authorId: document.id, targetType: 'user', targetId: document.id };
  return null;
}

function groupIntoSections(results) {
  return SEARCH_SCOPES.flatMap((scope) => {
    const scopeResults = results.filter((result) => result.scope === scope);
    if (scopeResults.length === 0) return [];

    const header = {
      id: scope,
      scope,
      isHeader: true,
      hasMore: scopeResults.length > SECTION_RESULT_MAX_COUNT,
    };
    return [header, ...scopeResults.slice(0, SECTION_RESULT_MAX_COUNT)];
  });
}

/** Returns the `query` and its visible `rows`. In the scope 'all', a header row opens each section. */
export function useSearchResults({ scope, text }) {
  const { firestore } = useServices().firebase;
  const isHidden = useHiddenFilter();
  const query = usePagedQuery({
    queryKey: ['search', scope, getSearchWords(text)],
    fetchPage: (cursor) => fetchSearchPage(firestore, { scope, text, cursor }),
    ...TRANSIENT_QUERY_OPTIONS,
  });

  const rows = useMemo(() => {
    const results = (query.data ?? []).filter((result) => {
      const target = getSafetyTarget(result);
      return !target || !isHidden(target);
    });
    return scope === 'all' ? groupIntoSections(results) : results;
  }, [query.data, scope, isHidden]);

  return { query, rows };
}
