import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlatform } from '../../../platform';
import { radii } from '../../../theme';
import { buildDemandPins, framePins } from '../demandPins';

const HEIGHT_RATIO = 0.38;

/**
 * The areas of `cells`, which must not be empty. A pin selects its area, and again deselects it.
 *
 * @param {{
 *   cells: import('../api').Schemas['DemandCell'][],
 *   selectedAreaCell: string | null,
 *   onSelectArea: (areaCell: string | null) => void,
 * }} props
 */
export function DemandMap({ cells, selectedAreaCell, onSelectArea }) {
  const { MapView } = usePlatform().map;
  const { height } = useWindowDimensions();
  const pins = useMemo(() => buildDemandPins(cells), [cells]);

  return (
    <View style={[styles.frame, { height: height * HEIGHT_RATIO }]}>
      <MapView
        accessibilityLabel="Map of demand"
        camera={framePins(pins)}
        pins={pins}
        highlightedPinId={selectedAreaCell ?? undefined}
        onPinPress={(areaCell) => onSelectArea(areaCell === selectedAreaCell ? null : areaCell)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
});
