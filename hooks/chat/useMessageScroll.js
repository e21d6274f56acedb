import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccount } from '../../context/AccountContext';

/** Within this fraction of the list's height from its end, the reader is following the conversation. */
const END_THRESHOLD = 0.2;

/**
 * The list follows new messages only while the reader is at its end, or when they send one. Spread
 * `listProps` on the FlashList of `messages`. `newMessageCount` counts what arrived since they scrolled up.
 */
export function useMessageScroll(messages) {
  const { uid } = useAccount();
  const isAnimated = !useReducedMotion();
  const listRef = useRef(null);
  // The newest sequence when the reader left the end, or null while they are there.
  const [seenSequence, setSeenSequence] = useState(null);

  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.status === 'sending' ? lastMessage.id : null;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [sendingId, isAnimated]);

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

  const isAtEnd = seenSequence === null || messages.length === 0;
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
      // FlashList opens at the top of its last row, which leaves the end of a tall one out of view.
      onLoad: () => listRef.current?.scrollToEnd({ animated: false }),
    },
  };
}
