import { StyleSheet } from 'react-native';

import { Column, RowGroup, Text } from '../../../components/ui';
import { formatInstant } from '../../../lib/dates';
import { spacing } from '../../../theme';

/** @param {{ announcements: import('../api').Schemas['Announcement'][] }} props */
export function AnnouncementList({ announcements }) {
  return (
    <RowGroup tone="accentMuted">
      {announcements.map(({ id, text, createdAt }) => (
        <Column key={id} gap="xs" style={styles.announcement}>
          <Text selectable color="textPrimary">
            {text}
          </Text>
          <Text variant="caption">{`Sent ${formatInstant(createdAt)}`}</Text>
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  announcement: { padding: spacing.lg },
});
