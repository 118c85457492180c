import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Column, OfflineHint, Row, Text, WriteButton } from '../../../components/ui';
import { formatLocalDateTime } from '../../../lib/dates';
import { formatPrice } from '../../../lib/money';
import { spacing } from '../../../theme';
import { openAvailabilityForm } from '../availabilityLink';
import { FIRST_TO_BOOK_RULE, hasRoomForWaitingParty } from '../waitlist';

function Price({ activity: { pricePerPerson, currency } }) {
  return (
    <Row wrap gap="xxs" align="baseline">
      <Text variant="section">{formatPrice(pricePerPerson, currency)}</Text>
      {Number(pricePerPerson) > 0 && <Text variant="caption">/ person</Text>}
    </Row>
  );
}

function BookingAction({ activity, selection: { query, session, openSheet } }) {
  if (session?.bookingId) {
    const openBooking = () => router.push(`/bookings/${session.bookingId}`);
    return <Button label="View trip" variant="dark" onPress={openBooking} style={styles.action} />;
  }
  if (session?.remainingCapacity === 0) {
    const label = session.waitlistEntry ? 'Manage' : 'Join waitlist';
    return <WriteButton label={label} variant="dark" onPress={() => openSheet('waitlist')} />;
  }
  if (query.data && !session) {
    const openForm = () => openAvailabilityForm(activity);
    return <WriteButton label="Add availability" variant="dark" onPress={openForm} />;
  }
  return (
    <WriteButton
      label="Book"
      disabled={!session}
      onPress={() => openSheet('booking')}
      style={styles.action}
    />
  );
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
  const isFull = canBook && session?.remainingCapacity === 0 && !session.bookingId;
  return (
    <>
      {canBook && <OfflineHint />}
      {session && hasRoomForWaitingParty(session) && (
        <Text variant="caption" color="accentText" align="center">
          {`There's room for your party. ${FIRST_TO_BOOK_RULE}`}
        </Text>
      )}
      <Row gap="md">
        <Column fill style={styles.summary}>
          {isFull ? (
            <Text variant="section">
              {session.waitlistEntry ? 'On the waitlist' : 'Fully booked'}
            </Text>
          ) : (
            <Price activity={activity} />
          )}
          {session && (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {formatLocalDateTime(session.localStart)}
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
