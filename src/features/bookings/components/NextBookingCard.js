import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge, Card, ListItem, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { DirectionsButton } from '../../activities/components/DirectionsButton';
import { describeBooking, getBookingBadge } from '../bookingText';

/** @param {{ booking: import('../api').BookingDetails }} props */
export function NextBookingCard({ booking }) {
  const { activity } = booking;
  const openBooking = () => router.push(`/bookings/${booking.id}`);
  return (
    <Card padding="none" gap="none">
      <Touchable onPress={openBooking} style={styles.photoArea}>
        <ActivityPhoto photo={activity.coverPhoto} type={activity.type} style={styles.photo} />
        <Badge {...getBookingBadge(booking)} style={styles.badge} />
      </Touchable>
      <ListItem
        title={activity.title}
        subtitle={describeBooking(booking)}
        action={<DirectionsButton destination={activity} />}
        onPress={openBooking}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photoArea: { marginTop: spacing.sm, marginHorizontal: spacing.sm },
  photo: { height: 152, borderRadius: radii.photo },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
