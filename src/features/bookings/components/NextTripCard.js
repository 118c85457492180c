import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge, Card, ListItem, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { DirectionsButton } from '../../activities/components/DirectionsButton';
import { describeTrip, getTripBadge } from '../tripText';

/** @param {{ trip: import('../api').Trip }} props */
export function NextTripCard({ trip }) {
  const { activity } = trip;
  const openTrip = () => router.push(`/bookings/${trip.id}`);
  return (
    <Card padding="none" gap="none">
      <Touchable onPress={openTrip} style={styles.photoArea}>
        <ActivityPhoto photo={activity.coverPhoto} type={activity.type} style={styles.photo} />
        <Badge {...getTripBadge(trip)} style={styles.badge} />
      </Touchable>
      <ListItem
        title={activity.title}
        subtitle={describeTrip(trip)}
        action={<DirectionsButton destination={activity} />}
        onPress={openTrip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photoArea: { marginTop: spacing.sm, marginHorizontal: spacing.sm },
  photo: { height: 152, borderRadius: radii.photo },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
