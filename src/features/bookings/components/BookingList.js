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
import { buildBookingListItems } from '../bookingListItems';
import { BookingRow } from './BookingRow';
import { NextBookingCard } from './NextBookingCard';
import { WaitlistRow } from './WaitlistRow';

const SKELETON = (
  <>
    <Skeleton height={220} />
    <RowsSkeleton />
  </>
);

function NoBookingsCard({ title }) {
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

function BookingListItem({ item, index, pastQuery }) {
  switch (item.kind) {
    case 'label':
      return (
        <GroupLabel title={item.title} style={[styles.label, index > 0 && styles.laterLabel]} />
      );
    case 'next':
      return <NextBookingCard booking={item.record} />;
    case 'noUpcoming':
      return <NoBookingsCard title="Nothing planned yet" />;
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
export function BookingList({ header }) {
  const upcomingQuery = useBookingsQuery({ period: 'upcoming' });
  const pastQuery = useBookingsQuery({ period: 'past' });
  const waitlistQuery = useWaitlistQuery();
  // The list pages through the upcoming bookings first, and then through the past ones.
  const isPagingPast =
    hasQueryContent(upcomingQuery) && !upcomingQuery.hasNextPage && hasQueryContent(pastQuery);
  const pastBookings = upcomingQuery.hasNextPage ? [] : pastQuery.data?.items;

  const hasWaitlistError = waitlistQuery.isLoadingError && hasQueryContent(upcomingQuery);

  function refresh() {
    return Promise.all([upcomingQuery.refetch(), pastQuery.refetch(), waitlistQuery.refetch()]);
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
      items={buildBookingListItems(
        upcomingQuery.data?.items ?? [],
        pastBookings,
        waitlistQuery.data?.items,
      )}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <BookingListItem item={item} index={index} pastQuery={pastQuery} />
      )}
      skeleton={SKELETON}
      empty={<NoBookingsCard title="Book your first adventure" />}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterLabel: { paddingTop: spacing.xl },
});
