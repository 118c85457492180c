import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  Text,
  Touchable,
  WriteButton,
} from '../../../components/ui';
import { formatForeignTimeZone, formatLocalDateTime } from '../../../lib/dates';
import { formatDistance } from '../../../lib/geo';
import { formatPrice } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { ActivityPhoto } from '../../activities/components/ActivityPhoto';
import { formatRemainingCapacity } from '../../sessions/sessionText';

const PHOTO_SIZE = 76;

function BookingAction({ session: { bookingId }, activityHref }) {
  if (bookingId) {
    const openBooking = () => router.push(`/bookings/${bookingId}`);
    return (
      <Button size="small" variant="muted" icon="check" label="Booked" onPress={openBooking} />
    );
  }
  const openBookingSheet = () => router.push(`${activityHref}&book=1`);
  return <WriteButton size="small" label="Book" onPress={openBookingSheet} />;
}

/** @param {{ session: import('../api').Schemas['MatchingSession'] }} props */
export function MatchingSessionCard({ session }) {
  const { activity } = session;
  const activityHref = `/activities/${activity.id}?sessionId=${session.id}`;

  return (
    <Card padding="sm" gap="xs">
      <Touchable onPress={() => router.push(activityHref)}>
        <Row gap="md">
          <ActivityPhoto photo={activity.coverPhoto} type={activity.type} size={PHOTO_SIZE} />
          <Column fill gap="xxs" align="flex-start">
            {session.isResponse && <Badge tone="accent" icon="zap" label="Answers your request" />}
            <Text variant="rowTitle" numberOfLines={2}>
              {activity.title}
            </Text>
            <Text variant="caption">
              {joinDetails(
                formatLocalDateTime(session.localStart),
                formatForeignTimeZone(session.timeZone),
                formatDistance(session.distanceKm),
              )}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row style={styles.footer}>
        <Row fill wrap align="baseline">
          <Text variant="rowTitle">{formatPrice(activity.pricePerPerson, activity.currency)}</Text>
          <Text variant="caption">{formatRemainingCapacity(session.remainingCapacity)}</Text>
        </Row>
        <BookingAction session={session} activityHref={activityHref} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingLeft: spacing.sm },
});
