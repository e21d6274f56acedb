import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { endsWithUnfinishedWord } from '../../functions/shared/searchTokens';
import { useSearchResults } from '../../hooks/search/useSearchResults';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import SkeletonRows from '../ui/SkeletonRows';
import { RESULT_THUMBNAIL_SIZE } from './ContentResult';
import SearchResult from './SearchResult';

const getRowType = (row) => (row.isHeader ? 'header' : row.scope);

function SectionHeader({ scope, hasMore, onSelectScope }) {
  const { t } = useTranslation();

  return (
    <Row isSpread style={styles.sectionHeader}>
      <SectionTitle>{t(`search.scopes.${scope}`)}</SectionTitle>
      {hasMore && <Button variant="link" label={t('search.seeAll')} onPress={() => onSelectScope(scope)} />}
    </Row>
  );
}

function NoResults({ text }) {
  const { t } = useTranslation();

  return endsWithUnfinishedWord(text) ? (
    <EmptyState icon="search-outline" color="primary" title={t('search.unfinishedTitle')} />
  ) : (
    <EmptyState title={t('search.emptyTitle', { text: text.trim() })} message={t('search.emptyMessage')} />
  );
}

function SearchResultList({ scope, text, onSelectScope }) {
  const { query, rows } = useSearchResults({ scope, text });
  const renderRow = useCallback(
    ({ item }) =>
      item.isHeader ? (
        <SectionHeader scope={item.scope} hasMore={item.hasMore} onSelectScope={onSelectScope} />
      ) : (
        <SearchResult scope={item.scope} document={item.document} />
      ),
    [onSelectScope],
  );

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      skeleton={<SkeletonRows pictureSize={RESULT_THUMBNAIL_SIZE} pictureRadius={RADIUS.thumbnail} />}
      emptyState={<NoResults text={text} />}
    />
  );
}

export default memo(SearchResultList);

const styles = StyleSheet.create({
  sectionHeader: { minHeight: TOUCH_TARGET_SIZE, marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
