import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { markConversationRead } from '../../services/chat/readMarks';

/** Marks the conversation read up to `sequence` while its end is in view and the app is in the foreground. */
export function useReadMark({ conversationId, sequence, isAtEnd }) {
  const account = useAccount();
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!sequence || !isAtEnd || !isScreenFocused) return undefined;

    function markIfForeground() {
      if (!focusManager.isFocused()) return;
      markConversationRead(account, { conversationId, sequence }).catch(console.warn);
    }
    markIfForeground();
    return focusManager.subscribe(markIfForeground);
  }, [account, conversationId, sequence, isAtEnd, isScreenFocused]);
}
