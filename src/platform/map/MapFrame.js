import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { CenterPin } from './markers';

/**
 * The part of `MapView` that needs no map library. It mounts `Canvas` once its size is known,
 * because the first zoom level depends on the size.
 */
export function MapFrame({ Canvas, style, hasCenterPin, isInteractive = true, ...canvasProps }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View testID="map" style={[styles.frame, style]} onLayout={handleLayout}>
      {size && <Canvas {...canvasProps} size={size} isInteractive={isInteractive} />}
      {hasCenterPin && <CenterPin />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
});
