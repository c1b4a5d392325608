import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Warns that cached data could not be refreshed. While offline, the offline bar says so. */
export function RefreshErrorBanner({ query, style }) {
  const isOffline = useIsOffline();
  if (isOffline || !query.error?.status) return null;
  return (
    <Banner
      tone="warning"
      message="Couldn’t refresh, so this may be out of date."
      actionLabel="Try again"
      onAction={query.refetch}
      style={style}
    />
  );
}

/**
 * Renders `children(data)` if the query has data, even stale, and otherwise its loading, offline,
 * deleted or error state.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {(data: any) => import('react').ReactNode} [props.children]
 * @param {import('react').ReactNode} [props.skeleton]
 */
export function QueryState({ query, skeleton = <SkeletonList />, children }) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = query;

  if (error?.status === 404) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title="This is no longer here"
        message="It may have been deleted."
      />
    );
  }
  if (data !== undefined) {
    return (
      <>
        <RefreshErrorBanner query={query} />
        {children?.(data)}
      </>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title="Can’t reach Gatepost"
        message="This isn’t saved on your phone yet. It will load when you’re back online."
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  }
  return error ? <ErrorState message={error.message} onRetry={refetch} /> : skeleton;
}
