import { router } from 'expo-router';

import { Badge, DateTile, GroupLabel, ListItem, Row, RowGroup } from '../../../components/ui';
import {
  describeAvailability,
  formatAvailabilityDates,
  formatMatchCount,
} from '../availabilityText';

/** Windows as rows under a label. Renders nothing for an empty list. */
export function AvailabilityList({ title, windows }) {
  if (windows.length === 0) return null;
  return (
    <>
      <GroupLabel title={title} />
      <RowGroup>
        {windows.map((availability) => (
          <ListItem
            key={availability.id}
            leading={<DateTile date={availability.startDate} tone="accentMuted" />}
            title={formatAvailabilityDates(availability)}
            subtitle={describeAvailability(availability)}
            onPress={() => router.push(`/availability/${availability.id}`)}
          >
            {availability.matchingActivityCount > 0 && (
              <Row>
                <Badge
                  tone="success"
                  label={formatMatchCount(availability.matchingActivityCount)}
                />
              </Row>
            )}
          </ListItem>
        ))}
      </RowGroup>
    </>
  );
}
