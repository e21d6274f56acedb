import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { getCommentsKey, refreshComments } from '../../services/comments/commentCache';
import { fetchCommentsPage, fetchPinnedComments } from '../../services/comments/comments';
import { prefetchProfiles } from '../../services/members/profileQueries';
import { buildThreadRows, getThreadPins, mergeComments } from '../../utils/comments/commentThreads';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { usePagedQuery } from '../usePagedQuery';
import { useUnsentComments } from './useUnsentComments';

function useCommentPages(postId, version) {
  const account = useAccount();
  const { firestore } = useServices().firebase;

  return usePagedQuery({
    queryKey: getCommentsKey(postId, 'pages', version),
    async fetchPage(cursor) {
      const page = await fetchCommentsPage(firestore, { postId, version, cursor });
      await prefetchProfiles(
        account,
        page.items.map(({ authorId }) => authorId),
      );
      return page;
    },
    staleTime: 0,
  });
}

/** The post is live and its comments are not, so a new count is the sign that they have changed. */
function useRefreshOnCountChange({ id, commentCount }) {
  const { queryClient } = useAccount();
  const knownCount = useRef(commentCount);

  useEffect(() => {
    if (knownCount.current !== commentCount) refreshComments(queryClient, id);
    knownCount.current = commentCount;
  }, [queryClient, id, commentCount]);
}

/**
 * Returns the paged `query` of one version's comments, with the list's `rows` and the image's `pins`.
 * Pinned, linked and newly sent comments show at once, even when their page is not loaded.
 */
export function useCommentThreads({ post, version, linkedComments }) {
  const { firestore } = useServices().firebase;
  const isHidden = useHiddenFilter();
  const query = useCommentPages(post.id, version);
  const unsentComments = useUnsentComments(post.id);
  const { data: sentComments } = useQuery({ queryKey: getCommentsKey(post.id, 'sent'), queryFn: skipToken });
  const { data: pinnedComments } = useQuery({
    queryKey: getCommentsKey(post.id, 'pinned', version),
    queryFn: () => fetchPinnedComments(firestore, { postId: post.id, version }),
    enabled: query.hasNextPage,
    staleTime: 0,
  });
  useRefreshOnCountChange(post);

  const rows = useMemo(() => {
    const storedComments = mergeComments(
      [query.data, pinnedComments, linkedComments, sentComments].filter(Boolean),
    ).filter((comment) => comment.version === version);
    const isUnstored = ({ id }) => !storedComments.some((comment) => comment.id === id);

    return buildThreadRows([...storedComments, ...unsentComments.filter(isUnstored)], ({ id, authorId }) =>
      isHidden({ authorId, targetType: 'comment', targetId: id }),
    );
  }, [query.data, pinnedComments, linkedComments, sentComments, unsentComments, version, isHidden]);
  const pins = useMemo(() => getThreadPins(rows, version), [rows, version]);

  return { query, rows, pins };
}
