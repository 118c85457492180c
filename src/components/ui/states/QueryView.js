import { View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../Button';
import { Card } from '../Card';
import { AdaptiveRow, Column } from '../Flex';
import { Text } from '../Text';
import { EmptyCard } from './EmptyCard';
import { LoadingRegion, RowsSkeleton } from './Skeleton';

const describeFailure = (subject) => `We couldn't load ${subject}`;

/** "We couldn't load `subject`", with the reason and a Retry button. */
export function ErrorCard({ subject, error, onRetry }) {
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Column fill gap="xxs" role="alert">
          <Text variant="rowTitle">{describeFailure(subject)}</Text>
          <Text variant="caption">{error.message}</Text>
        </Column>
        <Button label="Retry" variant="dark" size="small" onPress={() => onRetry()} />
      </AdaptiveRow>
    </Card>
  );
}

function ErrorPage({ subject, error, onRetry }) {
  return (
    <View role="alert">
      <EmptyCard
        hasScene
        icon="cloud-off"
        iconTone="muted"
        title={describeFailure(subject)}
        message={error.message}
        actions={[{ label: 'Retry', onPress: () => onRetry() }]}
      />
    </View>
  );
}

/** Whether QueryView renders the query's content. Data survives any failed refresh except a 404. */
export function hasQueryContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

/**
 * Renders a query's content, or else its gone (404), offline, error or loading state.
 * `subject` completes "We couldn't load …", as in "your trips". `isPage` draws the states larger,
 * for a query that has the screen to itself.
 *
 * @template Data
 * @param {{
 *   query: import('@tanstack/react-query').UseQueryResult<Data>,
 *   subject: string,
 *   isPage?: boolean,
 *   skeleton?: import('react').ReactNode,
 *   gone?: Partial<Parameters<typeof EmptyCard>[0]>,
 *   children: (data: Data) => import('react').ReactNode,
 * }} props
 */
export function QueryView({ query, subject, isPage, skeleton = <RowsSkeleton />, gone, children }) {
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
        hasScene={isPage}
        icon="wifi-off"
        iconTone="muted"
        title="Not saved on this phone yet"
        message={`We'll load ${subject} as soon as you're back online.`}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    const ErrorState = isPage ? ErrorPage : ErrorCard;
    return <ErrorState subject={subject} error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingRegion>{skeleton}</LoadingRegion>;
}
