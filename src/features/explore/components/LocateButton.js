import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';

// Leaves the map's attribution, directly above the sheet, uncovered.
const SHEET_GAP = 36;

/** "Locate me", riding on the sheet's top edge until that passes `minSheetPosition`. */
export function LocateButton({ sheetPosition, minSheetPosition, isLocating, onPress }) {
  const position = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: Math.max(sheetPosition.get(), minSheetPosition) - sizes.touchTarget - SHEET_GAP,
      },
    ],
  }));
  return (
    <Animated.View style={[styles.button, position]}>
      <IconButton
        floating
        icon="navigation"
        label="Locate me"
        disabled={isLocating}
        onPress={onPress}
      />
      {isLocating && (
        <ActivityIndicator
          aria-label="Finding your location"
          color={colors.textPrimary}
          style={styles.spinner}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, right: spacing.gutter },
  spinner: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
