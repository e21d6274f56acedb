import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// A pin lower than this fraction of the window would sit behind the keyboard or the critique's panel.
const PIN_WINDOW_FRACTION = 0.28;
const COMMENT_VIEW_POSITION = 0.3;

/**
 * Scrolls the post's list. `scrollToComment(id)` waits until that row exists, and `initialCommentId` is
 * the first such request. Spread `listProps` on the list.
 */
export function useThreadScroll({ rows, images, initialCommentId, hasFirstPage }) {
  const { width, height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const listRef = useRef(null);
  const [isListReady, setIsListReady] = useState(false);
  const [request, setRequest] = useState({ commentId: initialCommentId });
  const fulfilledRequest = useRef(null);

  useEffect(() => {
    const index = rows.findIndex(({ id }) => id === request.commentId);
    if (!isListReady || index < 0 || fulfilledRequest.current === request) return;

    // A row that shows before the first page moves when that page arrives, so the request stays open.
    if (hasFirstPage) fulfilledRequest.current = request;
    const isLastUnsent = index === rows.length - 1 && Boolean(rows[index].comment?.outboxItem);
    listRef.current.scrollToIndex({ index, animated, viewPosition: COMMENT_VIEW_POSITION }).then(() => {
      // scrollToIndex stops before the list's end padding, with a new comment against the composer.
      if (isLastUnsent) listRef.current?.scrollToEnd({ animated });
    });
  }, [rows, request, isListReady, hasFirstPage, animated]);

  const scrollToComment = useCallback((commentId) => setRequest({ commentId }), []);

  const scrollToPin = useCallback(
    ({ imageIndex, y }) => {
      const image = images[imageIndex];
      const pinOffset = (y * width * image.height) / image.width;
      listRef.current.scrollToOffset({
        offset: Math.max(pinOffset - height * PIN_WINDOW_FRACTION, 0),
        animated,
      });
    },
    [images, width, height, animated],
  );

  /** Does not scroll while part of the first image is in view, so that a long page can be pinned anywhere. */
  const scrollToImages = useCallback(() => {
    const imageHeight = (width * images[0].height) / images[0].width;
    const lastOffset = Math.max(imageHeight - height / 2, 0);
    if (listRef.current.getAbsoluteLastScrollOffset() > lastOffset) {
      listRef.current.scrollToOffset({ offset: 0, animated });
    }
  }, [images, width, height, animated]);

  return {
    listProps: { ref: listRef, onLoad: () => setIsListReady(true) },
    scrollToComment,
    scrollToPin,
    scrollToImages,
  };
}
