import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing, tones } from '../../theme';

const PILL_HEIGHT = 32;

function Pill({ icon, label, isHighlighted, style }) {
  const { background, foreground } = isHighlighted ? tones.accent : tones.dark;
  const isWide = Boolean(icon && label);
  return (
    <View
      style={[
        styles.pill,
        isWide && styles.widePill,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon ? <Icon name={`material:${icon}`} size={16} color={foreground} /> : null}
      {label ? (
        <Text variant="small" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export function PinMarker({ icon, label, accessibilityLabel, isHighlighted, onPress }) {
  const pill = <Pill icon={icon} label={label} isHighlighted={isHighlighted} />;
  if (!onPress) return pill;
  return (
    <Touchable
      testID="map-pin"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

export function UserDot() {
  return <View testID="user-dot" style={styles.userDot} />;
}

/** The tip of its stem marks the centre of the parent view. */
export function CenterPin() {
  return (
    <View style={styles.centerPin} aria-hidden>
      <Pill icon="map-marker" isHighlighted style={styles.centerPinHead} />
      <View style={styles.centerPinStem} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: PILL_HEIGHT,
    minWidth: PILL_HEIGHT,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  widePill: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accentText,
  },
  centerPin: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  centerPinHead: { borderColor: colors.surfaceInverse },
  centerPinStem: { width: 2, height: 10, backgroundColor: colors.surfaceInverse },
});
