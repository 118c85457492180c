import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../Button';
import { Card } from '../Card';
import { AdaptiveRow, Column } from '../Flex';
import { Text } from '../Text';
import { EmptyCard } from './EmptyCard';
import { LoadingRegion, RowsSkeleton } from './Skeleton';

/** "We couldn't load `subject`", with the reason and a Retry button. */
export function ErrorCard({ subject, error, onRetry }) {
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Column fill gap="xxs" role="alert">
          <Text variant="rowTitle">{`We couldn't load ${subject}`}</Text>
          <Text variant="caption">{error.message}</Text>
        </Column>
        <Button label="Retry" variant="dark" size="small" onPress={() => onRetry()} />
      </AdaptiveRow>
    </Card>
  );
}

/** Whether QueryView renders the query's content. Data survives any failed refresh except a 404. */
export function hasQueryContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

/**
 * Renders a query's content, or else its gone (404), offline, error or loading state.
 * `subject` completes "We couldn't load …", as in "your trips".
 *
 * @template Data
 * @param {{
 *   query: import('@tanstack/react-query').UseQueryResult<Data>,
 *   subject: string,
 *   skeleton?: import('react').ReactNode,
 *   gone?: Partial<Parameters<typeof EmptyCard>[0]>,
 *   children: (data: Data) => import('react').ReactNode,
 * }} props
 */
export function QueryView({ query, subject, skeleton = <RowsSkeleton />, gone, children }) {
  const isOnline = useIsOnline();
  if (hasQueryContent(query)) return children(query.data);

  if (query.error?.status === 404) {
    return (
      <EmptyCard
        hasScene
        icon="compass"
        title="This is no longer available"
        message="It may have been removed since you last saw it."
        {...gone}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyCard
        icon="wifi-off"
        iconTone="muted"
        title="Not saved on this phone yet"
        message={`We'll load ${subject} as soon as you're back online.`}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return <ErrorCard subject={subject} error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingRegion>{skeleton}</LoadingRegion>;
}
