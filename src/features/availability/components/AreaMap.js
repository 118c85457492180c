import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../../platform';
import { radii } from '../../../theme';
import { formatArea } from '../availabilityText';

const CAMERA_MARGIN_RATIO = 1.15;

/**
 * A still map with a window's radius drawn on it. Renders nothing without a map.
 *
 * @param {{ area: { lat: number, lng: number, placeName: string, radiusKm: number } }} props
 */
export function AreaMap({ area }) {
  const { isAvailable, MapView } = usePlatform().map;
  if (!isAvailable) return null;

  const center = { lat: area.lat, lng: area.lng };
  return (
    <View style={styles.frame}>
      <MapView
        isInteractive={false}
        accessibilityLabel={`Map of ${formatArea(area)}`}
        camera={{ center, radiusKm: area.radiusKm * CAMERA_MARGIN_RATIO }}
        circle={{ center, radiusKm: area.radiusKm }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, overflow: 'hidden', borderRadius: radii.photo },
});
