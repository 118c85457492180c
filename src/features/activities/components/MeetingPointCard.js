import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow, Card, Column, Text } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { radii, spacing } from '../../../theme';
import { getPinIcon } from '../activityTypes';
import { DirectionsButton } from './DirectionsButton';

const MAP_RADIUS_KM = 2;

function MeetingPointMap({ activity: { id, lat, lng, type, placeName } }) {
  const { MapView } = usePlatform().map;
  const pins = useMemo(
    () => [{ id, lat, lng, icon: getPinIcon(type), accessibilityLabel: placeName }],
    [id, lat, lng, type, placeName],
  );
  return (
    <View style={styles.map}>
      <MapView
        isInteractive={false}
        accessibilityLabel={`Map of ${placeName}`}
        camera={{ center: { lat, lng }, radiusKm: MAP_RADIUS_KM }}
        pins={pins}
        highlightedPinId={id}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/**
 * Where an activity starts: a map, the place with its instructions, and Directions.
 *
 * @param {{ activity: Pick<import('../api').Activity, 'id' | 'type' | 'lat' | 'lng' | 'placeName' | 'meetingInstructions'> }} props
 */
export function MeetingPointCard({ activity }) {
  const { map } = usePlatform();

  return (
    <Card padding="sm" gap="none">
      {map.isAvailable && <MeetingPointMap activity={activity} />}
      <Column gap="sm" style={styles.details}>
        <AdaptiveRow gap="md">
          <Column fill>
            <Text variant="rowTitle">{activity.placeName}</Text>
          </Column>
          <DirectionsButton destination={activity} />
        </AdaptiveRow>
        {activity.meetingInstructions ? <Text>{activity.meetingInstructions}</Text> : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 150, marginBottom: spacing.xs, overflow: 'hidden', borderRadius: radii.photo },
  details: { padding: spacing.sm },
});
