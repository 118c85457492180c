import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Column, OfflineHint, Row, Text, WriteButton } from '../../../components/ui';
import { formatLocalDateTime } from '../../../lib/dates';
import { formatPrice } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { openAvailabilityForm } from '../availabilityLink';

function BookingAction({ activity, selection: { query, session, openSheet } }) {
  if (session?.bookingId) {
    const openTrip = () => router.push(`/bookings/${session.bookingId}`);
    return <Button label="View trip" variant="dark" onPress={openTrip} style={styles.action} />;
  }
  if (query.data && !session?.remainingCapacity) {
    const openForm = () => openAvailabilityForm(activity, session);
    return <WriteButton label="Add availability" variant="dark" onPress={openForm} />;
  }
  return <WriteButton label="Book" disabled={!session} onPress={openSheet} style={styles.action} />;
}

/**
 * The footer of Activity Detail: the price, and the next step for the selected session.
 *
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   selection: import('../useSessionSelection').SessionSelection,
 * }} props
 */
export function BookingBar({ activity, selection }) {
  const { session, canBook } = selection;
  return (
    <>
      {canBook && <OfflineHint />}
      <Row gap="md">
        <Column fill style={styles.summary}>
          <Text variant="section">
            {formatPrice(activity.pricePerPerson, activity.currency)}
            {Number(activity.pricePerPerson) > 0 && <Text variant="caption"> / person</Text>}
          </Text>
          {session && (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {joinDetails(
                formatLocalDateTime(session.localStart),
                session.remainingCapacity === 0 && !session.bookingId && 'Full',
              )}
            </Text>
          )}
        </Column>
        {canBook && <BookingAction activity={activity} selection={selection} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.xs },
  action: { minWidth: '40%' },
});
