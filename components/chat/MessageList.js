import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useMessages } from '../../hooks/chat/useMessages';
import { useMessageScroll } from '../../hooks/chat/useMessageScroll';
import { useReadMark } from '../../hooks/chat/useReadMark';
import { useVoiceNoteCleanup } from '../../hooks/chat/useVoiceNoteCleanup';
import { useMiniPlayerHeight } from '../../hooks/useBottomLayout';
import { useNow } from '../../hooks/useNow';
import { buildMessageRows } from '../../utils/chat/messageRows';
import EmptyState from '../ui/EmptyState';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import StaleDataBanner from '../ui/StaleDataBanner';
import EarlierMessagesButton from './EarlierMessagesButton';
import JumpToLatestButton from './JumpToLatestButton';
import MessageRow from './MessageRow';
import MessageSkeleton from './MessageSkeleton';

// Hidden and deleted messages can leave too few rows to scroll, and then the start is never reached.
const MIN_ROW_COUNT = 15;

const getRowId = (row) => row.id;
const getRowType = (row) => row.message.type;

export default function MessageList({ conversationId, isGroup }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { query, messages } = useMessages(conversationId);
  const rows = useMemo(() => buildMessageRows(messages), [messages]);
  const { isAtEnd, newMessageCount, scrollToEnd, listProps } = useMessageScroll(messages);
  const paddingBottom = useMiniPlayerHeight() + SPACING.md;
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);
  const todayMs = startOfDay(useNow()).getTime();
  const { hasNextPage, pageCount } = query;

  const newestReceivedMessage = query.data?.find((message) => message.senderId !== uid);
  useReadMark({ conversationId, sequence: newestReceivedMessage?.sequence, isAtEnd });
  useVoiceNoteCleanup(conversationId, messages);

  const loadEarlierMessages = useEffectEvent(() => query.fetchNextPage());
  const needsMoreRows = hasNextPage && rows.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (needsMoreRows) loadEarlierMessages();
  }, [needsMoreRows, pageCount]);

  const renderRow = useCallback(
    ({ item }) => <MessageRow row={item} isGroup={isGroup} todayMs={todayMs} />,
    [isGroup, todayMs],
  );

  if (rows.length === 0 && (query.data === undefined || hasNextPage)) {
    const pendingQuery = query.isFetchNextPageError ? { isError: true, refetch: query.fetchNextPage } : query;
    return <QueryPlaceholder query={pendingQuery} skeleton={<MessageSkeleton />} />;
  }

  const header = hasNextPage ? (
    <EarlierMessagesButton
      hasFailed={query.isFetchNextPageError}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  ) : null;

  return (
    <>
      <StaleDataBanner query={query} style={styles.banner} />
      {rows.length === 0 ? (
        <EmptyState title={t('chat.noMessages')} message={t('chat.noMessagesHint')} />
      ) : (
        <FlashList
          testID="messageList"
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowId}
          getItemType={getRowType}
          ListHeaderComponent={header}
          onStartReached={query.fetchNextPage}
          onStartReachedThreshold={0.5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
          {...listProps}
        />
      )}
      {!isAtEnd && <JumpToLatestButton newMessageCount={newMessageCount} onPress={scrollToEnd} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm },
});
