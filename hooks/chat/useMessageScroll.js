import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccount } from '../../context/AccountContext';

/** The list counts as scrolled to its end within this fraction of its height. */
const END_THRESHOLD = 0.2;

/**
 * Scrolls to a new message only while the list is at its end, or when the member sends one. Spread
 * `listProps` on the FlashList of `messages`. `newMessageCount` counts those received since it left the end.
 */
export function useMessageScroll(messages) {
  const { uid } = useAccount();
  const isAnimated = !useReducedMotion();
  const listRef = useRef(null);
  // The newest sequence when the list left its end, or null while it is at the end.
  const [seenSequence, setSeenSequence] = useState(null);

  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.status === 'sending' ? lastMessage.id : null;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [sendingId, isAnimated]);

  const isAtEnd = seenSequence === null || messages.length === 0;

  // The keyboard shrinks the list faster than FlashList's animated autoscroll follows it.
  function handleLayout() {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
    const newestSequence = messages.findLast((message) => message.sequence)?.sequence ?? 0;
    setSeenSequence(isNearEnd ? null : (seenSequence ?? newestSequence));
  }

  const maintainVisibleContentPosition = useMemo(
    () => ({
      startRenderingFromBottom: true,
      autoscrollToBottomThreshold: END_THRESHOLD,
      animateAutoScrollToBottom: isAnimated,
    }),
    [isAnimated],
  );

  return {
    isAtEnd,
    newMessageCount: isAtEnd
      ? 0
      : messages.filter(({ sequence, senderId }) => sequence > seenSequence && senderId !== uid).length,
    scrollToEnd: () => listRef.current.scrollToEnd({ animated: isAnimated }),
    listProps: {
      ref: listRef,
      maintainVisibleContentPosition,
      onScroll: handleScroll,
      onLayout: handleLayout,
      // FlashList opens at the top of its last row, which leaves the end of a tall one out of view.
      onLoad: () => listRef.current?.scrollToEnd({ animated: false }),
    },
  };
}
