import { toPosition } from './geometry';
import { PinMarker, UserDot } from './markers';

// Both lists are sorted by id, because Mapbox on iOS hides a marker that React has reordered.

/** A cluster that lies in two tiles is reported twice. */
function listVisibleClusters(features) {
  const clusters = features.filter(({ properties }) => properties.cluster);
  const clustersById = new Map(clusters.map((cluster) => [cluster.properties.cluster_id, cluster]));
  return [...clustersById.keys()].sort().map((id) => clustersById.get(id));
}

function listVisiblePins(features, pins) {
  const visibleIds = new Set(features.map(({ properties }) => properties.pinId));
  return pins.filter(({ id }) => visibleIds.has(id)).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * Renders a view for each pin and cluster in sight. Views, unlike map symbols, use the app's font
 * and are reachable by screen readers. Clustering keeps their number small for any number of pins.
 *
 * @param {import('../contract').MapViewProps & {
 *   Anchor: import('react').ComponentType<{ position: number[] }>,
 *   visibleFeatures: GeoJSON.Feature[],
 *   onClusterPress: (cluster: GeoJSON.Feature) => void,
 * }} props `Anchor` centres its child on a position of the map.
 */
export function MarkerLayer(props) {
  const { Anchor, visibleFeatures, pins = [], highlightedPinId, userLocation } = props;
  const { onPinPress, onClusterPress } = props;

  return (
    <>
      {userLocation && (
        <Anchor position={toPosition(userLocation)}>
          <UserDot />
        </Anchor>
      )}
      {listVisibleClusters(visibleFeatures).map((cluster) => (
        <Anchor key={cluster.properties.cluster_id} position={cluster.geometry.coordinates}>
          <PinMarker
            label={String(cluster.properties.point_count)}
            accessibilityLabel={`Zoom in on ${cluster.properties.point_count} results`}
            isHighlighted={cluster.properties.isHighlighted}
            onPress={() => onClusterPress(cluster)}
          />
        </Anchor>
      ))}
      {listVisiblePins(visibleFeatures, pins).map((pin) => (
        <Anchor key={pin.id} position={toPosition(pin)}>
          <PinMarker
            {...pin}
            isHighlighted={pin.id === highlightedPinId}
            onPress={onPinPress && (() => onPinPress(pin.id))}
          />
        </Anchor>
      ))}
    </>
  );
}
