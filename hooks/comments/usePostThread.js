import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useMember } from '../../context/AccountContext';
import { canAccess } from '../../functions/shared/entitlement';
import { getImages } from '../../functions/shared/images';
import { findPostVersion } from '../../functions/shared/postVersions';
import { useSpace } from '../posts/useSpaces';
import { useCommentTarget } from './useCommentTarget';
import { useCommentThreads } from './useCommentThreads';
import { useLinkedComments } from './useLinkedComments';
import { usePinPlacement } from './usePinPlacement';
import { usePinSelection } from './usePinSelection';
import { useThreadScroll } from './useThreadScroll';

/** Only a lapsed author can read a post and not comment on it. The server decides while `space` loads. */
function useCanComment(post) {
  const member = useMember();
  const space = useSpace(post.spaceId);
  return !space || canAccess(member, space);
}

/**
 * The state that the post's list and its footer share. The version on screen is the route's `version`,
 * or that of the route's `commentId`, or else the newest.
 */
export function usePostThread(post) {
  const navigation = useNavigation();
  const { commentId, version: requestedVersion } = useRoute().params;
  const isPostAuthor = useMember().id === post.authorId;
  const canComment = useCanComment(post);
  const linkedComments = useLinkedComments(post.id, commentId);
  const [highlightedCommentId, setHighlightedCommentId] = useState(commentId);

  const version = Math.min(requestedVersion ?? linkedComments?.[0]?.version ?? post.version, post.version);
  const postVersion = useMemo(() => findPostVersion(post, version), [post, version]);
  const { imageUrls, imageDetails } = postVersion;
  const images = useMemo(() => getImages({ imageUrls, imageDetails }), [imageUrls, imageDetails]);

  const { query, rows, pins } = useCommentThreads({ post, version, linkedComments });
  const target = useCommentTarget(post, version);
  const scroll = useThreadScroll({
    rows,
    images,
    initialCommentId: commentId,
    hasFirstPage: query.pageCount > 0,
  });
  const pinSelection = usePinSelection({ rows, pins, scrollToPin: scroll.scrollToPin });
  const pinPlacement = usePinPlacement({ images, target, pinSelection, scroll });

  const { setParent } = target;
  const { showPin, clearSelection } = pinSelection;
  const { repinComment } = pinPlacement;
  const contextValue = useMemo(() => {
    function replyToComment(comment) {
      clearSelection();
      setParent(comment);
    }
    return { canComment, isPostAuthor, lang: post.lang, replyToComment, showPin, repinComment };
  }, [canComment, isPostAuthor, post.lang, clearSelection, setParent, showPin, repinComment]);

  function selectVersion(nextVersion) {
    clearSelection();
    navigation.setParams({ version: nextVersion });
  }

  function highlightComment(id) {
    clearSelection();
    setHighlightedCommentId(id);
    scroll.scrollToComment(id);
  }

  return {
    query,
    rows,
    pins,
    images,
    postVersion,
    version,
    selectVersion,
    target,
    pinSelection,
    pinPlacement,
    scroll,
    highlightedCommentId,
    highlightComment,
    contextValue,
  };
}
