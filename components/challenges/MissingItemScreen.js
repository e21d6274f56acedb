import DetailSkeleton from '../ui/DetailSkeleton';
import QueryBoundary from '../ui/QueryBoundary';
import Screen from '../ui/Screen';
import UnavailableState from '../ui/UnavailableState';

/** The screen of a `query` that has no item: loading, offline, failed, or not found (`notFoundTitle`). */
export default function MissingItemScreen({ query, notFoundTitle, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => <UnavailableState icon="trophy-outline" title={notFoundTitle} />}
      </QueryBoundary>
    </Screen>
  );
}
