import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

// The library's own background and handle announce themselves as sliders that have no value.

/** The `backgroundComponent` of a bottom sheet. */
export function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** The `handleComponent` of a bottom sheet. */
export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.handle,
  },
});
