import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge, Button, ListItem, Stars, useIsNarrowScreen } from '../../../components/ui';
import { formatDayMonth } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { isAwaitingReview } from '../bookingState';
import { describeBooking, getBookingBadge } from '../bookingText';

const THUMBNAIL_SIZE = 56;

function ReviewButton({ bookingId }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Button
      label={isNarrow ? 'Review' : 'Write review'}
      aria-label="Write review"
      size="small"
      onPress={() => router.push(`/bookings/${bookingId}/review`)}
    />
  );
}

function getRowEnd(booking) {
  if (booking.status === 'cancelled') return { trailing: <Badge {...getBookingBadge(booking)} /> };
  if (booking.review) return { trailing: <Stars value={booking.review.stars} size={15} /> };
  return isAwaitingReview(booking) ? { action: <ReviewButton bookingId={booking.id} /> } : {};
}

/**
 * A row for a RowGroup that opens a booking. A completed one ends in its stars or "Write review".
 *
 * @param {{ booking: import('../api').BookingDetails }} props
 */
export function BookingRow({ booking }) {
  const { activity, session, status } = booking;
  return (
    <ListItem
      leading={
        <ActivityPhoto photo={activity.coverPhoto} type={activity.type} size={THUMBNAIL_SIZE} />
      }
      title={activity.title}
      subtitle={
        status === 'confirmed' ? describeBooking(booking) : formatDayMonth(session.localStart)
      }
      onPress={() => router.push(`/bookings/${booking.id}`)}
      style={styles.row}
      {...getRowEnd(booking)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md },
});
