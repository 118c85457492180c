import { router } from 'expo-router';

import { Avatar, EmptyCard, Heading, ListItem, RowGroup } from '../../../components/ui';
import { formatAge, formatLocalDateTime } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';

function BookingItem({ booking }) {
  return (
    <ListItem
      leading={<Avatar name={booking.displayName} url={booking.avatarUrl} />}
      title={joinDetails(booking.displayName, formatCount(booking.participants, 'place'))}
      subtitle={`${booking.activityTitle}\n${formatLocalDateTime(booking.localStart)}`}
      meta={formatAge(booking.createdAt)}
      onPress={() => router.push(`/sessions/${booking.sessionId}`)}
    />
  );
}

/** @param {{ bookings: import('../api').Dashboard['newestBookings'] }} props */
export function NewestBookings({ bookings }) {
  return (
    <>
      <Heading title="Newest bookings" />
      {bookings.length === 0 ? (
        <EmptyCard
          icon="users"
          title="No bookings yet"
          message="See when adventurers near you are free, and schedule for those days."
          actions={[
            { label: 'See demand', variant: 'muted', onPress: () => router.navigate('/demand') },
          ]}
        />
      ) : (
        <RowGroup>
          {bookings.map((booking) => (
            <BookingItem key={booking.id} booking={booking} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
