import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { DateTile, ListItem, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { describeBooking } from '../bookingText';
import { hasRoom } from '../waitlist';

/**
 * A row for a RowGroup that opens the activity with the entry's session selected.
 *
 * @param {{ entry: import('../api').WaitlistEntry }} props
 */
export function WaitlistRow({ entry }) {
  const { id, activityId, activityTitle, localStart } = entry.session;
  return (
    <ListItem
      leading={<DateTile date={localStart} tone={hasRoom(entry) ? 'accent' : 'page'} />}
      title={activityTitle}
      subtitle={describeBooking(entry)}
      onPress={() => router.push(`/activities/${activityId}?sessionId=${id}`)}
      style={styles.row}
    >
      {hasRoom(entry) && (
        <Text variant="caption" weight="bold" color="accentText">
          {"There's room. Be the first to book."}
        </Text>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md },
});
