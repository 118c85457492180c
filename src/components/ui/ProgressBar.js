import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

/**
 * A thin bar filled to `value / max`. Without a `label` it is decorative and hidden from screen
 * readers, for rows that state the same numbers in text.
 *
 * @param {{
 *   value: number,
 *   max?: number,
 *   label?: string,
 *   color?: import('../../theme/colors').ColorName,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function ProgressBar({ value, max = 1, label, color = 'surfaceInverse', style }) {
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: radii.round },
});
