import { StyleSheet, View } from 'react-native';

import { IconCircle, ListItem, RidgeScene, RowGroup } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { radii } from '../../../theme';
import { describePayment } from '../tripText';

/**
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   booking: import('../api').Schemas['Booking'],
 * }} props
 */
export function BookingConfirmation({ activity, booking }) {
  return (
    <>
      <View aria-hidden style={styles.scene}>
        <RidgeScene style={StyleSheet.absoluteFill} />
        <IconCircle icon="check" tone="dark" size={56} />
      </View>
      <RowGroup>
        <ListItem
          icon="users"
          title={`${formatCount(booking.participants, 'place')} confirmed`}
          subtitle={describePayment(booking, activity.company.name)}
        />
        <ListItem icon="map-pin" title={activity.placeName} subtitle="Meeting point" />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 120,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
