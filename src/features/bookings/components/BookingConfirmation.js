import { StyleSheet, View } from 'react-native';

import { ListItem, RidgeScene, RowGroup } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { radii } from '../../../theme';
import { describePayment } from '../bookingText';
import { AddToCalendarRow } from './AddToCalendarRow';

/**
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   session: import('../../sessions/api').Session,
 *   booking: import('../api').Schemas['Booking'],
 * }} props
 */
export function BookingConfirmation({ activity, session, booking }) {
  return (
    <>
      <View aria-hidden style={styles.scene}>
        <RidgeScene isBanner icon="check" iconSize={56} style={StyleSheet.absoluteFill} />
      </View>
      <RowGroup>
        <ListItem
          icon="users"
          title={`${formatCount(booking.participants, 'place')} confirmed`}
          subtitle={describePayment(booking, activity.company.name)}
        />
        <ListItem icon="map-pin" title={activity.placeName} subtitle="Meeting point" />
        <AddToCalendarRow activity={activity} session={session} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    height: 96,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
