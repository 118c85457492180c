import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MarkerLayer } from '../../../src/platform/map/MarkerLayer';
import { colors, fonts } from '../../../src/theme';

const MapContext = createContext(null);

/** Returns the pins and clusters in sight, and renders again on each frame of the map. */
function useVisibleFeatures(map) {
  const [features, setFeatures] = useState([]);
  useEffect(() => {
    const subscription = map.on('render', () =>
      setFeatures(map.queryRenderedFeatures({ layers: ['pins'] })),
    );
    return () => subscription.unsubscribe();
  }, [map]);
  return features;
}

function Anchor({ position, children }) {
  const { x, y } = useContext(MapContext).project(position);
  return <View style={[styles.anchor, { left: x, top: y }]}>{children}</View>;
}

export function MapOverlay({ map, attributionOffset = 0, ...markerProps }) {
  const visibleFeatures = useVisibleFeatures(map);

  async function expandCluster({ geometry, properties }) {
    const zoom = await map.getSource('pins').getClusterExpansionZoom(properties.cluster_id);
    map.easeTo({ center: geometry.coordinates, zoom }, { isClusterPress: true });
  }

  return (
    <MapContext value={map}>
      <MarkerLayer
        {...markerProps}
        Anchor={Anchor}
        visibleFeatures={visibleFeatures}
        onClusterPress={expandCluster}
      />
      <Text
        allowFontScaling={false}
        style={[styles.attribution, { bottom: attributionOffset + 6 }]}
      >
        © OpenStreetMap, GeoNames
      </Text>
    </MapContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  attribution: {
    position: 'absolute',
    left: 14,
    fontFamily: fonts.medium,
    fontSize: 9,
    color: colors.textBody,
  },
});
