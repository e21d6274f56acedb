import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useScrollEndPadding } from '../../hooks/useBottomLayout';
import { useIsOnline } from '../../hooks/useIsOnline';
import PagedListFooter from './PagedListFooter';
import QueryPlaceholder from './QueryPlaceholder';
import StaleDataBanner from './StaleDataBanner';

// Filtering can leave too few rows to scroll, and then the end of the list is never reached again.
const MIN_ROW_COUNT = 8;
// New rows belong at the top in view, which FlashList's anchoring would scroll past.
const NO_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A list with its loading, offline, error and empty states, pull to refresh and paging. `query` is any
 * query whose `data` is a list. Pass `items` to show a filtered or decorated version of it. `header` stays
 * visible in every state. Rows bring their own margins. Other props go to FlashList.
 */
export default function PagedList({
  ref,
  query,
  items = query.data,
  header,
  bannerStyle,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
  extraEndPadding = 0,
  ...listProps
}) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const paddingBottom = useScrollEndPadding() + extraEndPadding;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef(null);
  const rowCount = items?.length ?? 0;
  const canLoadMore = Boolean(query.hasNextPage) && !query.isFetchNextPageError;

  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);

  const loadNextPage = useEffectEvent(() => query.fetchNextPage());
  useEffect(() => {
    if (canLoadMore && rowCount < MIN_ROW_COUNT) loadNextPage();
  }, [canLoadMore, rowCount, query.pageCount]);

  async function refreshList() {
    if (!isOnline) return;
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
  const listHeader = (
    <>
      <StaleDataBanner query={query} style={bannerStyle} />
      {header}
    </>
  );

  if (rowCount === 0) {
    const isEmpty = query.data !== undefined && !query.hasNextPage;
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.placeholder, { paddingBottom }]}
      >
        {listHeader}
        {isEmpty ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      ListHeaderComponent={listHeader}
      ListFooterComponent={<PagedListFooter query={query} />}
      onEndReached={canLoadMore ? query.fetchNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
