import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, sizes } from '../../theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/**
 * An on/off control. `label` is what a screen reader announces.
 *
 * @param {{
 *   label: string,
 *   value: boolean,
 *   onChange: (value: boolean) => void,
 *   disabled?: boolean,
 * }} props
 */
export function Switch({ label, value, onChange, disabled = false }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      repeatable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  thumbOn: { backgroundColor: colors.surfaceInverse },
});
