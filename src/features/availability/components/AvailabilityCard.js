import { router } from 'expo-router';

import { useIsOnline } from '../../../api/useIsOnline';
import { Button, Card, Column, IconButton, Row, Text } from '../../../components/ui';
import {
  describeAvailability,
  formatAvailabilityDates,
  formatMatchCount,
} from '../availabilityText';

/** @param {{ availability: import('../api').Schemas['Availability'] }} props */
export function AvailabilityCard({ availability }) {
  const isOnline = useIsOnline();
  const { id, matchingActivityCount } = availability;
  const hasMatches = matchingActivityCount > 0;

  return (
    <Card tone="accentMuted" gap="sm">
      <Row>
        <Column fill gap="xxs">
          <Text variant="rowTitle">{formatAvailabilityDates(availability)}</Text>
          <Text variant="caption">{describeAvailability(availability)}</Text>
        </Column>
        <IconButton
          tone="plain"
          icon="edit-2"
          label="Edit availability"
          disabled={!isOnline}
          onPress={() => router.push(`/availability/${id}/edit`)}
        />
      </Row>
      <Row wrap justify="space-between">
        <Text variant="control">{formatMatchCount(matchingActivityCount)}</Text>
        <Button
          size="small"
          variant={hasMatches ? 'dark' : 'surface'}
          label={hasMatches ? 'See them' : 'Details'}
          onPress={() => router.push(`/availability/${id}`)}
        />
      </Row>
    </Card>
  );
}
