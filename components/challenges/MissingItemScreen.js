import DetailSkeleton from '../ui/DetailSkeleton';
import EmptyState from '../ui/EmptyState';
import QueryBoundary from '../ui/QueryBoundary';
import Screen from '../ui/Screen';

/** The screen of a `query` that has no item: loading, offline, failed, or gone (`goneTitle`). */
export default function MissingItemScreen({ query, goneTitle, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => <EmptyState icon="trophy-outline" title={goneTitle} />}
      </QueryBoundary>
    </Screen>
  );
}
