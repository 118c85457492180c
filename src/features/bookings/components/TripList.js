import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  EmptyCard,
  ErrorCard,
  GroupLabel,
  hasQueryContent,
  ListScreen,
  QueryView,
  RowGroupItem,
  RowsSkeleton,
  Skeleton,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { useBookingsQuery, useWaitlistQuery } from '../api';
import { buildTripListItems } from '../tripListItems';
import { BookingRow } from './BookingRow';
import { NextTripCard } from './NextTripCard';
import { WaitlistRow } from './WaitlistRow';

const SKELETON = (
  <>
    <Skeleton height={220} />
    <RowsSkeleton />
  </>
);

function NoTripsCard({ title }) {
  return (
    <EmptyCard
      hasScene
      icon="compass"
      title={title}
      message="Find a hike, a paddle or a climb near you."
      actions={[{ label: 'Explore activities', onPress: () => router.navigate('/explore') }]}
    />
  );
}

function TripListItem({ item, index, pastQuery }) {
  switch (item.kind) {
    case 'label':
      return (
        <GroupLabel title={item.title} style={[styles.label, index > 0 && styles.laterLabel]} />
      );
    case 'next':
      return <NextTripCard trip={item.record} />;
    case 'noUpcoming':
      return <NoTripsCard title="Nothing planned yet" />;
    case 'pastPending':
      return (
        <QueryView query={pastQuery} subject="your past trips">
          {() => null}
        </QueryView>
      );
    default:
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          {item.kind === 'waitlist' ? (
            <WaitlistRow entry={item.record} />
          ) : (
            <BookingRow booking={item.record} />
          )}
        </RowGroupItem>
      );
  }
}

/**
 * The Trips section of Profile, as a whole tab screen under `header`.
 *
 * @param {{ header: import('react').ReactNode }} props
 */
export function TripList({ header }) {
  const upcomingQuery = useBookingsQuery({ period: 'upcoming' });
  const pastQuery = useBookingsQuery({ period: 'past' });
  const waitlistQuery = useWaitlistQuery();
  // The list pages through the upcoming trips first, and then through the past ones.
  const isPagingPast =
    hasQueryContent(upcomingQuery) && !upcomingQuery.hasNextPage && hasQueryContent(pastQuery);
  const pastTrips = upcomingQuery.hasNextPage ? [] : pastQuery.data?.items;

  const hasWaitlistError = waitlistQuery.isLoadingError && hasQueryContent(upcomingQuery);

  async function refresh() {
    const [result] = await Promise.all([
      upcomingQuery.refetch(),
      pastQuery.refetch(),
      waitlistQuery.refetch(),
    ]);
    return result;
  }

  return (
    <ListScreen
      isTab
      isGrouped
      header={header}
      listHeader={
        hasWaitlistError && (
          <ErrorCard
            subject="your waitlists"
            error={waitlistQuery.error}
            onRetry={waitlistQuery.refetch}
          />
        )
      }
      subject="your trips"
      query={isPagingPast ? pastQuery : upcomingQuery}
      onRefresh={refresh}
      items={buildTripListItems(
        upcomingQuery.data?.items ?? [],
        pastTrips,
        waitlistQuery.data?.items,
      )}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <TripListItem item={item} index={index} pastQuery={pastQuery} />
      )}
      skeleton={SKELETON}
      empty={<NoTripsCard title="Book your first adventure" />}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterLabel: { paddingTop: spacing.xl },
});
