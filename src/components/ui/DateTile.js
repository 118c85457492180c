import { StyleSheet, View } from 'react-native';

import { formatDayOfMonth, formatWeekday } from '../../lib/dates';
import { colors, radii, spacing, tones } from '../../theme';
import { Text } from './Text';

/**
 * A weekday over a day number. `date` is `YYYY-MM-DD` or a local date-time string.
 *
 * @param {{
 *   date: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function DateTile({ date, tone = 'page', style }) {
  const { background, foreground } = tones[tone];
  const textProps = { color: foreground, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }, style]}>
      <Text variant="label" style={styles.weekday} {...textProps}>
        {formatWeekday(date)}
      </Text>
      <Text variant="section" style={styles.day} {...textProps}>
        {formatDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 56,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  weekday: { letterSpacing: 0.6 },
  day: { lineHeight: 24 },
});
