import { StyleSheet } from 'react-native';

import { Card, Chip, Column, Icon, Row, Text } from '../../../components/ui';
import { formatDateRange } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { ACTIVITY_TYPES } from '../../activities/activityTypes';
import { formatArea } from '../availabilityText';
import { AreaMap } from './AreaMap';

/** @param {{ availability: import('../api').Schemas['Availability'] }} props */
export function AvailabilitySummary({ availability }) {
  const { startDate, endDate, types, note } = availability;
  return (
    <Card padding="sm" gap="xs">
      <AreaMap area={availability} />
      <Column gap="md" style={styles.details}>
        <Column gap="xxs">
          <Text variant="section">{formatDateRange(startDate, endDate)}</Text>
          <Text>{formatArea(availability)}</Text>
        </Column>
        <Row wrap>
          {types.map((type) => (
            <Chip key={type} tone="accentMuted" {...ACTIVITY_TYPES[type]} />
          ))}
        </Row>
        {note && (
          <Row align="flex-start">
            <Icon name="lock" size={16} color="textSecondary" />
            <Column fill>
              <Text variant="caption">{note}</Text>
            </Column>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.sm },
});
