import QueryPlaceholder from './QueryPlaceholder';
import StaleDataBanner from './StaleDataBanner';

/** Renders `children(query.data)` once there is data, and the loading, offline or error state until then. */
export default function QueryBoundary({ query, skeleton, children }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;

  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
